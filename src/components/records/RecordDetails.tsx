import type { ReactElement } from 'react';
import { Text } from 'react-native-paper';

import { getProductLabels, RECORD_LABELS } from '@/src/forms/records/recordLabels';
import { formatMeasurement } from '@/src/models/amounts';
import { formatDate } from '@/src/models/dates';
import {
  type ApplicationRecord,
  type AppliedProduct,
  formatSite,
  getMissingDetails,
} from '@/src/models/records/applicationRecord';
import { formatJobDuration } from '@/src/models/records/jobDuration';
import { formatAmountText, getAreaText, getDoseText, getTotalText } from '@/src/models/records/recordAmounts';

import { StatusCard } from '../feedback/StatusCard';
import { ValueList } from '../layout/ValueList';

const PRODUCT_LABELS = getProductLabels(0);

function ProductDetails({ product }: { product: AppliedProduct }): ReactElement {
  const { totalProduct, doseUnit, typedTotalUnit } = product;
  const total = totalProduct === undefined ? undefined : getTotalText(totalProduct, doseUnit, typedTotalUnit);
  return (
    <ValueList
      rows={[
        { label: PRODUCT_LABELS.product, value: product.product },
        { label: PRODUCT_LABELS.authorisationNo, value: product.authorisationNo },
        { label: PRODUCT_LABELS.dose, value: `${formatAmountText(getDoseText(product))}/ha` },
        { label: PRODUCT_LABELS.total, value: total && formatAmountText(total) },
      ]}
    />
  );
}

/** Shows every field that `record` has, read-only. */
export function RecordDetails({ record }: { record: ApplicationRecord }): ReactElement {
  const missingDetails = getMissingDetails(record);
  return (
    <>
      <Text accessibilityRole="header" variant="headlineSmall">
        {formatSite(record) || 'No site'}
      </Text>
      {missingDetails.length > 0 && (
        <StatusCard
          tone="warning"
          title="Incomplete"
          message={`Edit this record to add the ${missingDetails.join(' and ')}.`}
        />
      )}
      <ValueList
        rows={[
          { label: RECORD_LABELS.date, value: formatDate(record.date) },
          { label: RECORD_LABELS.startTime, value: record.startTime },
          { label: RECORD_LABELS.endTime, value: record.endTime },
          { label: 'Total hours', value: formatJobDuration(record.startTime, record.endTime) },
          { label: RECORD_LABELS.crop, value: record.crop },
          { label: RECORD_LABELS.reason, value: record.reason },
          { label: RECORD_LABELS.area, value: formatAmountText(getAreaText(record)) },
        ]}
      />
      {record.products.map((product, index) => (
        <ProductDetails key={index} product={product} />
      ))}
      <ValueList
        rows={[
          { label: RECORD_LABELS.waterVolLHa, value: formatMeasurement(record.waterVolLHa, 'L/ha') },
          { label: RECORD_LABELS.operator, value: record.operator },
          { label: RECORD_LABELS.equipment, value: record.equipment },
          { label: RECORD_LABELS.buffer, value: record.buffer },
          { label: RECORD_LABELS.weather, value: record.weather },
          { label: RECORD_LABELS.windSpeedKmh, value: formatMeasurement(record.windSpeedKmh, 'km/h') },
          { label: RECORD_LABELS.windDirection, value: record.windDirection },
          { label: RECORD_LABELS.jobReference, value: record.jobReference },
          { label: RECORD_LABELS.notes, value: record.notes },
        ]}
      />
    </>
  );
}

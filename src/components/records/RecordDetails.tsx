import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { getProductLabels, RECORD_LABELS } from '@/src/forms/records/recordLabels';
import { formatDecimal } from '@/src/models/amounts';
import { formatDate } from '@/src/models/dates';
import {
  type ApplicationRecord,
  type AppliedProduct,
  formatSite,
} from '@/src/models/records/applicationRecord';
import { formatAmountText, getAreaText, getDoseText, getTotalText } from '@/src/models/records/recordAmounts';
import { formatJobDuration, getMissingDetails } from '@/src/models/records/recordSummary';
import { spacing } from '@/src/themes/spacing';

import { StatusCard } from '../feedback/StatusCard';
import { SecondaryText } from '../layout/SecondaryText';
import { SurfaceCard } from '../layout/SurfaceCard';

const PRODUCT_LABELS = getProductLabels(0);

function formatRate(value: number | undefined, unit: string): string | undefined {
  return value === undefined ? undefined : `${formatDecimal(value)} ${unit}`;
}

/** Renders nothing if `value` is absent. A value that does not fit beside `label` wraps under it. */
function DetailRow({ label, value }: { label: string; value?: string }): ReactElement | null {
  if (value === undefined) {
    return null;
  }
  return (
    <View accessible aria-label={`${label}: ${value}`} style={styles.row}>
      <SecondaryText>{label}</SecondaryText>
      <Text variant="bodyMedium" style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

function ProductDetails({ product }: { product: AppliedProduct }): ReactElement {
  const { totalProduct, doseUnit, typedTotalUnit } = product;
  return (
    <SurfaceCard>
      <Text variant="titleMedium">{product.product}</Text>
      <DetailRow label={PRODUCT_LABELS.authorisationNo} value={product.authorisationNo} />
      <DetailRow label={PRODUCT_LABELS.dose} value={`${formatAmountText(getDoseText(product))}/ha`} />
      {totalProduct !== undefined && (
        <DetailRow
          label={PRODUCT_LABELS.total}
          value={formatAmountText(getTotalText(totalProduct, doseUnit, typedTotalUnit))}
        />
      )}
    </SurfaceCard>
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
      <SurfaceCard>
        <DetailRow label={RECORD_LABELS.date} value={formatDate(record.date)} />
        <DetailRow label={RECORD_LABELS.startTime} value={record.startTime} />
        <DetailRow label={RECORD_LABELS.endTime} value={record.endTime} />
        <DetailRow label="Total hours" value={formatJobDuration(record.startTime, record.endTime)} />
        <DetailRow label={RECORD_LABELS.crop} value={record.crop} />
        <DetailRow label={RECORD_LABELS.reason} value={record.reason} />
        <DetailRow label={RECORD_LABELS.area} value={formatAmountText(getAreaText(record))} />
      </SurfaceCard>
      {record.products.map((product, index) => (
        <ProductDetails key={index} product={product} />
      ))}
      <SurfaceCard>
        <DetailRow label={RECORD_LABELS.waterVolLHa} value={formatRate(record.waterVolLHa, 'L/ha')} />
        <DetailRow label={RECORD_LABELS.operator} value={record.operator} />
        <DetailRow label={RECORD_LABELS.equipment} value={record.equipment} />
        <DetailRow label={RECORD_LABELS.buffer} value={record.buffer} />
        <DetailRow label={RECORD_LABELS.weather} value={record.weather} />
        <DetailRow label={RECORD_LABELS.windSpeedKmh} value={formatRate(record.windSpeedKmh, 'km/h')} />
        <DetailRow label={RECORD_LABELS.windDirection} value={record.windDirection} />
        <DetailRow label={RECORD_LABELS.jobReference} value={record.jobReference} />
        <DetailRow label={RECORD_LABELS.notes} value={record.notes} />
      </SurfaceCard>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.lg },
  value: { flexShrink: 1 },
});

import type { ReactElement, ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';

import { APPLICATION_VOLUME_RANGE } from '@/src/forms/ranges';
import { getFieldLabels, RECORD_LABELS } from '@/src/forms/records/recordLabels';
import { TREATED_AREA_RANGE, WIND_SPEED_RANGE } from '@/src/forms/records/recordRanges';
import { BLANK_PRODUCT, type RecordValues } from '@/src/forms/records/recordValues';
import { MAX_PRODUCT_COUNT } from '@/src/models/records/applicationRecord';

import { JobTimeFields } from './JobTimeFields';
import { ProductFields } from './ProductFields';
import { SmallAreaWarning } from './SmallAreaWarning';
import { WindDirectionField } from './WindDirectionField';
import { ActionButton } from '../controls/ActionButton';
import type { FieldProps } from '../form/FieldFrame';
import { LongFormScreen } from '../form/LongFormScreen';
import { NumberField } from '../form/NumberField';
import { QuantityField } from '../form/QuantityField';
import { TextField } from '../form/TextField';
import { SecondaryText } from '../layout/SecondaryText';
import { Section } from '../layout/Section';

function getFieldProps(name: keyof typeof RECORD_LABELS): FieldProps {
  return { name, label: RECORD_LABELS[name] };
}

/** The fields of a record. Each subscribes to its own value, so a keystroke renders only that field. */
export function RecordForm({ footer }: { footer: ReactNode }): ReactElement {
  const { fields: products, append, remove } = useFieldArray<RecordValues, 'products'>({ name: 'products' });
  return (
    <LongFormScreen fieldLabels={getFieldLabels(products.length)} footer={footer}>
      <SecondaryText>You need the date, area, product, dose and operator. The rest can wait.</SecondaryText>
      <Section title="When" gap="lg">
        <JobTimeFields />
      </Section>
      <Section title="Where" gap="lg">
        <TextField {...getFieldProps('holding')} autoCapitalize="words" />
        <TextField {...getFieldProps('field')} />
        <TextField {...getFieldProps('crop')} />
        <TextField {...getFieldProps('reason')} />
        <QuantityField {...getFieldProps('area')} range={TREATED_AREA_RANGE} />
        <SmallAreaWarning />
      </Section>
      <Section title="Products" gap="lg">
        {products.map(({ id }, index) => (
          <ProductFields
            key={id}
            productIndex={index}
            isRemovable={products.length > 1}
            onRemove={() => remove(index)}
          />
        ))}
        {products.length < MAX_PRODUCT_COUNT ? (
          <ActionButton
            label="Add another product"
            icon="plus"
            variant="secondary"
            onPress={() => append(BLANK_PRODUCT)}
          />
        ) : (
          <SecondaryText>A record holds up to {MAX_PRODUCT_COUNT} products.</SecondaryText>
        )}
      </Section>
      <Section title="Application" gap="lg">
        <NumberField {...getFieldProps('waterVolLHa')} unit={APPLICATION_VOLUME_RANGE.unit} />
        <TextField {...getFieldProps('operator')} autoCapitalize="words" />
        <TextField {...getFieldProps('equipment')} />
        <TextField {...getFieldProps('buffer')} />
      </Section>
      <Section title="Conditions" gap="lg">
        <TextField {...getFieldProps('weather')} />
        <NumberField {...getFieldProps('windSpeedKmh')} hint="5 mph is 8 km/h" unit={WIND_SPEED_RANGE.unit} />
        <WindDirectionField {...getFieldProps('windDirection')} />
      </Section>
      <Section title="Other information" gap="lg">
        <TextField {...getFieldProps('jobReference')} />
        <TextField
          {...getFieldProps('notes')}
          hint="Harvest interval, plants in flower, who was told, signs, problems"
          multiline
        />
      </Section>
    </LongFormScreen>
  );
}

import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { QuantityRange, QuantityText } from '@/src/forms/numberRules';
import { spacing } from '@/src/themes/spacing';

import { FieldFrame, type FieldProps } from './FieldFrame';
import { NumberInput } from './NumberInput';
import { ChoiceChips } from '../controls/ChoiceChips';

interface QuantityFieldProps extends FieldProps {
  range: Pick<QuantityRange, 'units' | 'unitSuffix'>;
}

/** A number with a choice of unit. The form value is a `QuantityText`. */
export function QuantityField({ name, label, hint, range }: QuantityFieldProps): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ name });
  const quantity: QuantityText = value;
  const { units, unitSuffix = '' } = range;
  return (
    <FieldFrame label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <View style={styles.controls}>
        <NumberInput
          ref={ref}
          label={label}
          unit={`${quantity.unit}${unitSuffix}`}
          text={quantity.text}
          isInvalid={fieldState.invalid}
          onChangeText={(text) => onChange({ ...quantity, text })}
        />
        <ChoiceChips
          label={`${label} unit`}
          choices={units.map((unit) => ({ value: unit, label: `${unit}${unitSuffix}` }))}
          selectedValue={quantity.unit}
          onSelect={(unit) => onChange({ ...quantity, unit })}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ controls: { gap: spacing.sm } });

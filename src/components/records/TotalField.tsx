import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { getCalculatedTotal, getTypedTotal, isTypedTotalImplausible } from '@/src/forms/records/productTotal';
import { BLANK_PRODUCT, type RecordValues } from '@/src/forms/records/recordValues';
import { getBaseUnit, SUBUNITS } from '@/src/models/amounts';
import { formatAmountText } from '@/src/models/records/recordAmounts';

import { ActionButton } from '../controls/ActionButton';
import { StatusCard } from '../feedback/StatusCard';
import { FieldFrame } from '../form/FieldFrame';
import { QuantityInput } from '../form/QuantityInput';

type ProductPath = `products.${number}`;

/** A product's total, which shows dose × area until the user types over it. */
export function TotalField({
  productPath,
  label,
}: {
  productPath: ProductPath;
  label: string;
}): ReactElement {
  const {
    field: { ref, value: total, onChange },
    fieldState,
  } = useController<RecordValues, `${ProductPath}.total`>({ name: `${productPath}.total` });
  const dose = useWatch<RecordValues, `${ProductPath}.dose`>({ name: `${productPath}.dose` });
  const area = useWatch<RecordValues, 'area'>({ name: 'area' });

  const typedTotal = getTypedTotal({ dose, total }, area);
  const calculatedTotal = getCalculatedTotal({ dose, total }, area);
  const { text, unit } = typedTotal ?? calculatedTotal;
  const doseUnit = getBaseUnit(dose.unit);

  return (
    <FieldFrame
      label={label}
      hint={typedTotal ? 'Your own figure' : 'Filled in from dose × area'}
      errorMessage={fieldState.error?.message}
    >
      <QuantityInput
        ref={ref}
        label={label}
        text={text}
        unit={unit}
        units={[doseUnit, SUBUNITS[doseUnit]]}
        errorMessage={fieldState.error?.message}
        onChangeText={(nextText) => onChange({ text: nextText, unit })}
        onChangeUnit={(nextUnit) => onChange({ ...total, unit: nextUnit })}
      />
      {isTypedTotalImplausible({ dose, total }, area) && (
        <StatusCard tone="warning" title="Check the unit" message="This total is far from dose × area." />
      )}
      {typedTotal && calculatedTotal.text !== '' && (
        <ActionButton
          label={`Use dose × area: ${formatAmountText(calculatedTotal)}`}
          icon="calculator-variant-outline"
          variant="text"
          onPress={() => onChange(BLANK_PRODUCT.total)}
        />
      )}
    </FieldFrame>
  );
}

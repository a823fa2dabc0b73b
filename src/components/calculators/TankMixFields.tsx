import { Fragment, type ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { Divider } from 'react-native-paper';

import { CALCULATOR_FIELDS, getProductLabels } from '@/src/forms/calculators/calculatorFields';
import {
  type CalculatorFormValues,
  EMPTY_PRODUCT_VALUES,
} from '@/src/forms/calculators/calculatorFormValues';
import { MAX_PRODUCT_COUNT } from '@/src/models/records/applicationRecord';

import { CalculatorFieldList } from './CalculatorFieldList';
import { ActionButton } from '../controls/ActionButton';
import { QuantityField } from '../form/QuantityField';
import { TextField } from '../form/TextField';
import { SecondaryText } from '../layout/SecondaryText';

export function TankMixFields(): ReactElement {
  const { fields, append, remove } = useFieldArray<CalculatorFormValues>({ name: 'products' });
  return (
    <>
      <CalculatorFieldList names={['fillL', 'volumeLHa', 'jobArea']} />
      {fields.map(({ id }, index) => {
        const labels = getProductLabels(index);
        return (
          <Fragment key={id}>
            <Divider bold />
            <TextField name={`products.${index}.name`} label={labels.name} autoCapitalize="words" />
            <QuantityField {...CALCULATOR_FIELDS.dose} name={`products.${index}.dose`} label={labels.dose} />
            {fields.length > 1 && (
              <ActionButton
                label={`Remove product ${index + 1}`}
                icon="close"
                variant="text"
                onPress={() => remove(index)}
              />
            )}
          </Fragment>
        );
      })}
      {fields.length < MAX_PRODUCT_COUNT ? (
        <ActionButton
          label="Add another product"
          icon="plus"
          variant="secondary"
          onPress={() => append(EMPTY_PRODUCT_VALUES)}
        />
      ) : (
        <SecondaryText>A mix can have up to {MAX_PRODUCT_COUNT} products.</SecondaryText>
      )}
    </>
  );
}

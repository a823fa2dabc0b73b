import { type ReactElement, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { DOSE_RANGE } from '@/src/forms/ranges';
import { getProductLabels } from '@/src/forms/records/recordLabels';
import type { RecordValues } from '@/src/forms/records/recordValues';
import { spacing } from '@/src/themes/spacing';

import { TotalField } from './TotalField';
import { ActionButton } from '../controls/ActionButton';
import { ConfirmDialog } from '../dialogs/ConfirmDialog';
import { QuantityField } from '../form/QuantityField';
import { TextField } from '../form/TextField';
import { SurfaceCard } from '../layout/SurfaceCard';

interface ProductFieldsProps {
  productIndex: number;
  isRemovable: boolean;
  onRemove: () => void;
}

/** The fields of one product in the mix. Removing it asks first if any of them holds text. */
export function ProductFields({ productIndex, isRemovable, onRemove }: ProductFieldsProps): ReactElement {
  const { getValues } = useFormContext<RecordValues>();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const productPath = `products.${productIndex}` as const;
  const labels = getProductLabels(productIndex);
  const removeLabel = `Remove product ${productIndex + 1}`;

  function requestRemoval(): void {
    const { product, authorisationNo, dose, total } = getValues(productPath);
    if (product || authorisationNo || dose.text || total.text) {
      setIsConfirmingRemoval(true);
    } else {
      onRemove();
    }
  }

  return (
    <SurfaceCard>
      <View style={styles.fields}>
        <TextField name={`${productPath}.product`} label={labels.product} autoCapitalize="words" />
        <TextField
          name={`${productPath}.authorisationNo`}
          label={labels.authorisationNo}
          autoCapitalize="characters"
        />
        <QuantityField name={`${productPath}.dose`} label={labels.dose} range={DOSE_RANGE} />
        <TotalField productPath={productPath} label={labels.total} />
        {isRemovable && (
          <ActionButton label={removeLabel} icon="close" variant="text" onPress={requestRemoval} />
        )}
      </View>
      {isConfirmingRemoval && (
        <ConfirmDialog
          title={`${removeLabel}?`}
          message="What you typed for it will be lost."
          confirmLabel="Remove"
          isDestructive
          onConfirm={onRemove}
          onCancel={() => setIsConfirmingRemoval(false)}
        />
      )}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({ fields: { gap: spacing.lg } });

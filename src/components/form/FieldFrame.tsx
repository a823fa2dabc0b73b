import { createContext, type ReactElement, type ReactNode, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';

import { sizes, spacing } from '@/src/themes/spacing';
import { useColors } from '@/src/themes/theme';

import { SecondaryText } from '../layout/SecondaryText';

/** The props of every field. Fields find their form through react-hook-form's `FormProvider`. */
export interface FieldProps {
  name: string;
  label: string;
  hint?: string;
}

interface FieldFrameProps extends Omit<FieldProps, 'name'> {
  errorMessage?: string;
  children: ReactNode;
}

/** Collects the view of each field by label, for a screen that scrolls to its fields. */
export const FieldViewsContext = createContext<Map<string, View | null> | null>(null);

/** Puts the label above the input, where it can wrap, and the error under it. */
export function FieldFrame({ label, hint, errorMessage, children }: FieldFrameProps): ReactElement {
  const colors = useColors();
  const fieldViews = useContext(FieldViewsContext);
  return (
    <View ref={(view) => void fieldViews?.set(label, view)} style={styles.frame}>
      <Text variant="titleSmall">{label}</Text>
      {hint !== undefined && <SecondaryText>{hint}</SecondaryText>}
      {children}
      {errorMessage !== undefined && (
        <View style={styles.errorRow}>
          <Icon source="alert-circle" size={sizes.smallIcon} color={colors.error} />
          <Text role="alert" variant="bodyMedium" style={[styles.errorText, { color: colors.error }]}>
            {errorMessage}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: spacing.xs },
  errorRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  errorText: { flex: 1 },
});

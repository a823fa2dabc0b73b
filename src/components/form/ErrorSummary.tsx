import type { ReactElement } from 'react';
import { type FieldErrors, get, useFormState } from 'react-hook-form';
import { Text } from 'react-native-paper';

import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { useColors } from '@/src/themes/theme';

interface ErrorSummaryProps {
  /** Field labels by field name, in form order. */
  fieldLabels: Record<string, string>;
}

export function getInvalidLabels(fieldLabels: Record<string, string>, errors: FieldErrors): string[] {
  return Object.entries(fieldLabels)
    .filter(([name]) => get(errors, name))
    .map(([, label]) => label);
}

/** Names the invalid fields. It belongs in the form's footer, where it is visible at any scroll position. */
export function ErrorSummary({ fieldLabels }: ErrorSummaryProps): ReactElement | null {
  const colors = useColors();
  const { errors } = useFormState();
  const invalidLabels = getInvalidLabels(fieldLabels, errors);
  const summary = invalidLabels.length > 0 ? `Check: ${invalidLabels.join(', ')}` : null;
  useAnnouncement(summary);
  if (summary === null) {
    return null;
  }
  return (
    <Text variant="titleSmall" numberOfLines={2} style={{ color: colors.error }}>
      {summary}
    </Text>
  );
}

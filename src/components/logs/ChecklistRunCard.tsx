import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';

import { getChecklist } from '@/src/data/checklists';
import { formatDateTime } from '@/src/models/dates';
import { getItemText } from '@/src/models/logs/checklist';
import type { ChecklistRun } from '@/src/models/logs/checklistRun';
import { sizes, spacing } from '@/src/themes/spacing';
import { useColors } from '@/src/themes/theme';

import { StatusCard } from '../feedback/StatusCard';

export function ChecklistRunCard({ run }: { run: ChecklistRun }): ReactElement {
  const colors = useColors();
  const title = formatDateTime(run.completedAt);
  const tickedCount = run.tickedItemIds.length;
  const itemCount = tickedCount + run.untickedItemIds.length;
  if (tickedCount === itemCount) {
    return <StatusCard tone="success" title={title} message={`All ${itemCount} ticked`} />;
  }
  return (
    <StatusCard tone="warning" title={title} message={`${tickedCount} of ${itemCount} ticked. Not ticked:`}>
      {run.untickedItemIds.map((itemId) => (
        <View key={itemId} style={styles.item}>
          <Icon source="close" size={sizes.icon} color={colors.warning} />
          <Text variant="bodyMedium" style={styles.itemText}>
            {getItemText(getChecklist(run.kind), itemId)}
          </Text>
        </View>
      ))}
    </StatusCard>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', gap: spacing.sm },
  itemText: { flex: 1 },
});

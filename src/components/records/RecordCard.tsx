import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, TouchableRipple } from 'react-native-paper';

import { formatDate } from '@/src/models/dates';
import {
  type ApplicationRecord,
  formatProductNames,
  formatSite,
  getMissingDetails,
} from '@/src/models/records/applicationRecord';
import { formatAmountText, getAreaText } from '@/src/models/records/recordAmounts';
import { sizes, spacing } from '@/src/themes/spacing';
import { useColors } from '@/src/themes/theme';

import { ActionButton } from '../controls/ActionButton';
import { SecondaryText } from '../layout/SecondaryText';
import { SurfaceCard } from '../layout/SurfaceCard';

interface RecordCardProps {
  record: ApplicationRecord;
  onOpen: () => void;
  onRepeat: () => void;
}

export function RecordCard({ record, onOpen, onRepeat }: RecordCardProps): ReactElement {
  const colors = useColors();
  const site = formatSite(record) || 'No site';
  const dateText = [formatDate(record.date), record.startTime].filter(Boolean).join(', ');
  const productNames = formatProductNames(record);
  const jobDetails = [record.crop, formatAmountText(getAreaText(record)), record.operator].filter(Boolean);
  const isIncomplete = getMissingDetails(record).length > 0;
  const labelParts = [site, dateText, productNames, ...jobDetails, isIncomplete && 'incomplete'];

  return (
    <SurfaceCard>
      <TouchableRipple
        role="button"
        aria-label={labelParts.filter(Boolean).join(', ')}
        onPress={() => onOpen()}
      >
        <View style={styles.row}>
          <View style={styles.text}>
            <Text variant="labelLarge" style={{ color: colors.primary }}>
              {dateText}
            </Text>
            <Text variant="titleMedium">{site}</Text>
            <Text variant="bodyMedium">{productNames}</Text>
            <SecondaryText>{jobDetails.join(' · ')}</SecondaryText>
            {isIncomplete && (
              <View style={styles.row}>
                <Icon source="alert-outline" size={sizes.smallIcon} color={colors.warning} />
                <Text variant="labelLarge" style={{ color: colors.warning }}>
                  Incomplete
                </Text>
              </View>
            )}
          </View>
          <Icon source="chevron-right" size={sizes.icon} color={colors.onSurfaceVariant} />
        </View>
      </TouchableRipple>
      <ActionButton
        label="Repeat job"
        accessibilityLabel={`Repeat job, ${site}, ${dateText}`}
        icon="repeat"
        variant="secondary"
        onPress={onRepeat}
      />
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';

import { type Bank, BANK_TITLES } from '@/src/models/content/question';
import { type Readiness, REQUIRED_PASS_COUNT, REQUIRED_SEEN_PERCENT } from '@/src/models/revision/readiness';
import { sizes, spacing } from '@/src/themes/spacing';
import { useColors } from '@/src/themes/theme';
import { formatCount } from '@/src/utils/formatCount';

import { StatusCard } from '../feedback/StatusCard';
import { SecondaryText } from '../layout/SecondaryText';

function CriterionRow({
  title,
  detail,
  isMet,
}: {
  title: string;
  detail: string;
  isMet: boolean;
}): ReactElement {
  const colors = useColors();
  return (
    <View accessible aria-label={`${isMet ? 'Done' : 'Not yet'}: ${title}. ${detail}`} style={styles.row}>
      <Icon
        source={isMet ? 'check-circle' : 'circle-outline'}
        size={sizes.icon}
        color={isMet ? colors.success : colors.outline}
      />
      <View style={styles.text}>
        <Text variant="titleSmall">{title}</Text>
        <SecondaryText>{detail}</SecondaryText>
      </View>
    </View>
  );
}

interface ReadinessCardProps {
  bank: Bank;
  readiness: Readiness;
  isPro: boolean;
}

export function ReadinessCard({ bank, readiness, isPro }: ReadinessCardProps): ReactElement {
  const {
    isReady,
    seenPercent,
    weakTopics,
    recentPassCount,
    hasRequiredCoverage,
    hasNoWeakTopic,
    hasPassedRecentMocks,
  } = readiness;
  const fullVersionNote = isPro || hasRequiredCoverage ? '' : ' This needs the full version.';
  return (
    <StatusCard
      tone={isReady ? 'success' : 'info'}
      icon="certificate-outline"
      title={`${BANK_TITLES[bank]}: ${isReady ? 'Ready' : 'Not ready yet'}`}
    >
      <CriterionRow
        title={`See ${REQUIRED_SEEN_PERCENT}% of the questions`}
        detail={`${seenPercent}% seen.${fullVersionNote}`}
        isMet={hasRequiredCoverage}
      />
      <CriterionRow
        title="Have no weak topic"
        detail={hasNoWeakTopic ? 'None found so far.' : `${formatCount(weakTopics.length, 'weak topic')}.`}
        isMet={hasNoWeakTopic}
      />
      <CriterionRow
        title={`Pass your last ${REQUIRED_PASS_COUNT} mocks`}
        detail={`${recentPassCount} of ${REQUIRED_PASS_COUNT} passed.`}
        isMet={hasPassedRecentMocks}
      />
      <SecondaryText>This is a guide, not a promise about the real test.</SecondaryText>
    </StatusCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
});

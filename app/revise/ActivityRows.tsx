import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/src/components/controls/ListRow';
import { useStudyRoute } from '@/src/hooks/useStudyRoute';
import { getProgressGroup } from '@/src/models/revision/attempt';
import { spacing } from '@/src/themes/spacing';

import { useRootNavigation } from '../navigation/rootStack';
import { useFeatureGate } from '../navigation/useFeatureGate';

export function ActivityRows(): ReactElement {
  const navigation = useRootNavigation();
  const isPesticideRoute = getProgressGroup(useStudyRoute()) === 'pesticide';
  const { isLocked, openScreenIfUnlocked } = useFeatureGate('calculationPractice');
  return (
    <View style={styles.rows}>
      <ListRow title="Mock test" icon="timer-outline" onPress={() => navigation.navigate('MockSetup')} />
      <ListRow
        title="Label drills"
        icon="label-outline"
        onPress={() => navigation.navigate('LabelDrillList')}
      />
      {isPesticideRoute && (
        <ListRow
          title="Calculation practice"
          icon="calculator-variant-outline"
          isLocked={isLocked}
          onPress={() => openScreenIfUnlocked(() => navigation.navigate('CalculationPracticeList'))}
        />
      )}
      <ListRow title="Progress" icon="chart-line" onPress={() => navigation.navigate('Progress')} />
    </View>
  );
}

const styles = StyleSheet.create({ rows: { gap: spacing.sm } });

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/src/components/controls/ListRow';
import { ScrollScreen } from '@/src/components/layout/ScrollScreen';
import { getRouteReferenceCards } from '@/src/data/referenceCards';
import { useStudyRoute } from '@/src/hooks/useStudyRoute';
import { spacing } from '@/src/themes/spacing';

import type { ScreenProps } from '../navigation/rootStack';

export function ReferenceCardListScreen({ navigation }: ScreenProps<'ReferenceCardList'>): ReactElement {
  const cards = getRouteReferenceCards(useStudyRoute());
  return (
    <ScrollScreen>
      <View style={styles.list}>
        {cards.map((card) => (
          <ListRow
            key={card.id}
            title={card.title}
            description={card.summary}
            icon={card.icon}
            onPress={() => navigation.navigate('ReferenceCard', { cardId: card.id })}
          />
        ))}
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.sm } });

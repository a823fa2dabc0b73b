import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/src/components/controls/ListRow';
import { ScrollScreen } from '@/src/components/layout/ScrollScreen';
import { referenceCards } from '@/src/data/referenceCards';
import { spacing } from '@/src/themes/spacing';

import type { ScreenProps } from '../navigation/rootStack';

export function ReferenceCardListScreen({ navigation }: ScreenProps<'ReferenceCardList'>): ReactElement {
  return (
    <ScrollScreen>
      <View style={styles.list}>
        {referenceCards.map((card) => (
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

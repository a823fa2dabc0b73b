import type { ReactElement } from 'react';

import { GlossaryView } from '@/src/components/reference/GlossaryView';
import { GuideView } from '@/src/components/reference/GuideView';
import { getReferenceCard } from '@/src/data/referenceCards';

import type { ScreenProps } from '../navigation/rootStack';

export function ReferenceCardScreen({ route }: ScreenProps<'ReferenceCard'>): ReactElement {
  const card = getReferenceCard(route.params.cardId);
  return card.type === 'glossary' ? <GlossaryView card={card} /> : <GuideView card={card} />;
}

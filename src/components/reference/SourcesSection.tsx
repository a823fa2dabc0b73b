import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from 'react-native-paper';

import { getSourceLine } from '@/src/data/citations';
import { FOLLOW_LABEL_NOTICE } from '@/src/models/content/notices';
import type { ReferenceCitation } from '@/src/models/content/referenceCard';
import { groupItems } from '@/src/utils/groupItems';

import { StatusCard } from '../feedback/StatusCard';
import { SecondaryText } from '../layout/SecondaryText';
import { Section } from '../layout/Section';

export function SourcesSection({ citations }: { citations: ReferenceCitation[] }): ReactElement {
  const citationsBySubject = groupItems(citations, ({ subject }) => subject);
  return (
    <Section title="Sources">
      <StatusCard tone="info" title={FOLLOW_LABEL_NOTICE} />
      {[...citationsBySubject].map(([subject, subjectCitations]) => (
        <View key={subject} accessible>
          <Text variant="titleSmall">{subject}</Text>
          <SecondaryText>{subjectCitations.map(getSourceLine).join('; ')}</SecondaryText>
        </View>
      ))}
    </Section>
  );
}

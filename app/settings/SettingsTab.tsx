import type { ReactElement } from 'react';

import { ListRow } from '@/src/components/controls/ListRow';
import { Disclaimer } from '@/src/components/feedback/Disclaimer';
import { ScrollScreen } from '@/src/components/layout/ScrollScreen';
import { SecondaryText } from '@/src/components/layout/SecondaryText';
import { Section } from '@/src/components/layout/Section';
import { CONTENT_CHECKED_DATE } from '@/src/data/questionBank';
import { useStudyRoute } from '@/src/hooks/useStudyRoute';
import { FICTIONAL_PRODUCTS_NOTICE } from '@/src/models/content/notices';
import { formatDate } from '@/src/models/dates';
import { STUDY_ROUTE_DEFINITIONS } from '@/src/models/profile';

import { BackupSection } from '../backup/BackupSection';
import { useRootNavigation } from '../navigation/rootStack';
import { SubscriptionSection } from '../subscription/SubscriptionSection';

export function SettingsTab(): ReactElement {
  const navigation = useRootNavigation();
  const route = STUDY_ROUTE_DEFINITIONS[useStudyRoute()];
  return (
    <ScrollScreen>
      <Section title="Revision">
        <ListRow
          title={`Route: ${route.title}`}
          description={route.description}
          icon="sign-direction"
          onPress={() => navigation.navigate('ChangeRoute')}
        />
      </Section>
      <BackupSection />
      <SubscriptionSection />
      <Section title="About">
        <Disclaimer />
        <SecondaryText>{FICTIONAL_PRODUCTS_NOTICE}</SecondaryText>
        <SecondaryText>
          Content last checked on {formatDate(CONTENT_CHECKED_DATE)}. It was written and checked by AI models,
          and no qualified assessor has reviewed it. “Citation not checked” means that the fact was not read
          in the source named.
        </SecondaryText>
      </Section>
    </ScrollScreen>
  );
}

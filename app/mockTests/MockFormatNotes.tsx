import type { ReactElement } from 'react';

import { SecondaryText } from '@/src/components/layout/SecondaryText';
import { useIsPro } from '@/src/hooks/useIsPro';
import type { Bank } from '@/src/models/content/question';

const BANK_NOTES: Record<Bank, string> = {
  pa1: 'The real PA1 test may differ in length and pass mark.',
  pa6a: 'The real PA6A assessment is practical.',
  rodent: 'It is closed-book, unlike the real test.',
};

export function MockFormatNotes({ bank }: { bank: Bank }): ReactElement {
  const isPro = useIsPro();
  return (
    <>
      <SecondaryText>This is the app’s own practice format. {BANK_NOTES[bank]}</SecondaryText>
      {!isPro && <SecondaryText>In the free version, questions come from three topics only.</SecondaryText>}
    </>
  );
}

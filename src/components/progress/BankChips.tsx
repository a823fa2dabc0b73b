import type { ReactElement } from 'react';

import { type Bank, BANK_TITLES } from '@/src/models/content/question';

import { ChoiceChips } from '../controls/ChoiceChips';

interface BankChipsProps {
  banks: readonly Bank[];
  selectedBank: Bank;
  onSelect: (bank: Bank) => void;
}

/** Chooses one of `banks`. Renders nothing if there is only one. */
export function BankChips({ banks, selectedBank, onSelect }: BankChipsProps): ReactElement | null {
  if (banks.length === 1) {
    return null;
  }
  const choices = banks.map((bank) => ({ value: bank, label: BANK_TITLES[bank] }));
  return (
    <ChoiceChips label="Certificate" choices={choices} selectedValue={selectedBank} onSelect={onSelect} />
  );
}

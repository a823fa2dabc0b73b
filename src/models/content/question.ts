export const BANKS = ['pa1', 'pa6a', 'rodent'] as const;
export type Bank = (typeof BANKS)[number];

export const BANK_TITLES: Record<Bank, string> = { pa1: 'PA1', pa6a: 'PA6A', rodent: 'Rodenticide' };

export const OPTION_LETTERS = ['A', 'B', 'C', 'D'] as const;

export interface Topic {
  id: string;
  bank: Bank;
  order: number;
  title: string;
  isFree: boolean;
}

export interface Source {
  id: string;
  title: string;
  publisher: string;
  year?: number;
  url?: string;
}

export interface Citation {
  sourceId: string;
  sourceSection?: string;
  isSourceChecked: boolean;
}

/** The fields that bank questions and generated calculation questions have in common. */
export interface MultipleChoiceQuestion {
  stem: string;
  options: string[];
  correctIndex: number;
  explanation: string;
}

export interface Question extends MultipleChoiceQuestion, Citation {
  id: string;
  topicId: string;
  labelPanelId?: string;
}

export function formatSourceLine(source: Source, citation: Citation): string {
  const section = citation.sourceSection ? `, ${citation.sourceSection}` : '';
  const suffix = citation.isSourceChecked ? '' : ' (citation not checked)';
  return `${source.title} (${source.publisher})${section}${suffix}`;
}

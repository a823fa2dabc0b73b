import type { MockTest } from './mockTest';
import type { Bank } from '../content/question';

interface MockFormat {
  questionCount: number;
  passScore: number;
  durationSec: number;
}

export const MOCK_FORMATS: Record<Bank, MockFormat> = {
  pa1: { questionCount: 40, passScore: 28, durationSec: 3600 },
  pa6a: { questionCount: 40, passScore: 28, durationSec: 3600 },
  rodent: { questionCount: 30, passScore: 24, durationSec: 3600 },
};

export const EXTRA_TIME_PERCENT = 25;

export function getDurationSec(bank: Bank, isExtraTimeEnabled: boolean): number {
  return MOCK_FORMATS[bank].durationSec * (isExtraTimeEnabled ? 1 + EXTRA_TIME_PERCENT / 100 : 1);
}

export function hasExtraTime(mockTest: MockTest): boolean {
  return mockTest.durationSec > MOCK_FORMATS[mockTest.bank].durationSec;
}

export function getPassPercent(bank: Bank): number {
  return (MOCK_FORMATS[bank].passScore * 100) / MOCK_FORMATS[bank].questionCount;
}

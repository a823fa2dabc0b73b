export type ParsedNumber =
  | { status: 'valid'; value: number }
  /** The comma in text such as "1,250" can be a thousands separator or a decimal mark. */
  | { status: 'ambiguous'; thousandsValue: number; decimalValue: number }
  | { status: 'invalid' };

const AMBIGUOUS_COMMA = /^[1-9]\d{0,2},\d{3}$/;
const GROUPED_THOUSANDS = /^[1-9]\d{0,2}((,\d{3})+|(\s\d{3})+)(\.\d*)?$/;
const PLAIN_DECIMAL = /^(\d+[.,]?\d*|[.,]\d+)$/;

/** Parses a non-negative number as typed. Every number field in the app uses this parser. */
export function parseNumberText(text: string): ParsedNumber {
  const trimmedText = text.trim();
  const thousandsValue = Number(trimmedText.replace(/[,\s]/g, ''));
  const decimalValue = Number(trimmedText.replace(',', '.'));

  if (AMBIGUOUS_COMMA.test(trimmedText)) {
    return { status: 'ambiguous', thousandsValue, decimalValue };
  }
  if (GROUPED_THOUSANDS.test(trimmedText)) {
    return { status: 'valid', value: thousandsValue };
  }
  if (PLAIN_DECIMAL.test(trimmedText)) {
    return { status: 'valid', value: decimalValue };
  }
  return { status: 'invalid' };
}

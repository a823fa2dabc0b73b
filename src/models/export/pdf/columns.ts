import { type BaseUnit, convertToDisplayUnit, formatMeasurement } from '../../amounts';
import { formatDate } from '../../dates';
import { type ApplicationRecord, type AppliedProduct, formatSite } from '../../records/applicationRecord';
import { formatJobDuration } from '../../records/jobDuration';

/** The most digits that fit on one line of an amount column. A wrapped number reads as two numbers. */
const MAX_DIGIT_COUNT = 7;

/** Each paragraph starts on a new line. Empty and undefined paragraphs are not printed. */
export type Paragraphs = (string | undefined)[];

/** A column has either one cell per record or one cell per product. `width` is in points. */
type PdfColumn = { header: string; width: number } & (
  | { getRecordText(record: ApplicationRecord): Paragraphs }
  | { getProductText(product: AppliedProduct): Paragraphs }
);

/** The zeros that lead a `value` below 1 count as digits. */
function roundToColumnWidth(value: number): number {
  return Number(value < 1 ? value.toFixed(MAX_DIGIT_COUNT - 1) : value.toPrecision(MAX_DIGIT_COUNT));
}

function formatRoundedMeasurement(value: number | undefined, unit: string): string | undefined {
  return formatMeasurement(value && roundToColumnWidth(value), unit);
}

function formatDisplayAmount(baseValue: number | undefined, baseUnit: BaseUnit): string | undefined {
  if (baseValue === undefined) {
    return undefined;
  }
  const { value, unit } = convertToDisplayUnit(baseValue, baseUnit);
  return formatRoundedMeasurement(value, unit);
}

function formatWind({ windSpeedKmh, windDirection }: ApplicationRecord): string {
  return [formatRoundedMeasurement(windSpeedKmh, 'km/h'), windDirection && `from ${windDirection}`]
    .filter(Boolean)
    .join(' ');
}

/** A number with no MAPP or HSE prefix would read as part of a name such as "Total 360". */
function formatAuthorisationNo({ authorisationNo }: AppliedProduct): string | undefined {
  return authorisationNo && /^\d/.test(authorisationNo) ? `No. ${authorisationNo}` : authorisationNo;
}

function addLabel(label: string, text: string | undefined): string | undefined {
  return text && `${label}: ${text}`;
}

/** The 16 columns of Annex F, in order. */
export const PDF_COLUMNS: PdfColumn[] = [
  { header: 'Worker’s name', width: 51, getRecordText: (record) => [record.operator] },
  { header: 'Job reference', width: 42, getRecordText: (record) => [record.jobReference] },
  { header: 'Date', width: 33, getRecordText: (record) => [formatDate(record.date)] },
  { header: 'Site treated', width: 66, getRecordText: (record) => [formatSite(record)] },
  {
    header: 'Crop, area, material or structure treated',
    width: 54,
    getRecordText: (record) => [record.crop],
  },
  { header: 'Reason for treatment', width: 55.5, getRecordText: (record) => [record.reason] },
  {
    header: 'Product and MAPP or HSE number',
    width: 81,
    getProductText: (product) => [product.product, formatAuthorisationNo(product)],
  },
  {
    header: 'Dose of product applied',
    width: 39,
    getProductText: (product) => [formatRoundedMeasurement(product.dosePerHa, `${product.doseUnit}/ha`)],
  },
  {
    header: 'Volume applied',
    width: 39,
    getRecordText: (record) => [formatRoundedMeasurement(record.waterVolLHa, 'L/ha')],
  },
  {
    header: 'Total amount of product used',
    width: 39,
    getProductText: (product) => [formatDisplayAmount(product.totalProduct, product.doseUnit)],
  },
  {
    header: 'Total area treated',
    width: 39,
    getRecordText: (record) => [formatDisplayAmount(record.areaHa, 'ha')],
  },
  { header: 'Start time', width: 25.5, getRecordText: (record) => [record.startTime] },
  { header: 'Finish time', width: 25.5, getRecordText: (record) => [record.endTime] },
  {
    header: 'Total hours',
    width: 30,
    getRecordText: (record) => [formatJobDuration(record.startTime, record.endTime)],
  },
  {
    header: 'Weather conditions',
    width: 57,
    getRecordText: (record) => [record.weather, addLabel('Wind', formatWind(record))],
  },
  {
    header: 'Other relevant information',
    width: 127.5,
    getRecordText: (record) => [
      record.notes,
      addLabel('Equipment', record.equipment),
      addLabel('Buffer', record.buffer),
    ],
  },
];

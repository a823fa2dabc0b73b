import { unparse } from 'papaparse';

import { formatDecimal } from '../amounts';
import { type ApplicationRecord, type AppliedProduct, compareRecords } from '../records/applicationRecord';
import { getTotalHours } from '../records/jobDuration';

/** Without it, Excel reads the file in the system code page. */
const BYTE_ORDER_MARK = '\uFEFF';

/** papaparse's default pattern ends in `.*$`, so it does not match a formula that contains a line break. */
const FORMULA_START = /^[=+\-@\t\r\n＝＋－＠]/;

interface ProductRow {
  /** The 1-based position of `record` in the file. The rows of a tank mix share it. */
  recordNumber: number;
  record: ApplicationRecord;
  product: AppliedProduct;
}

type CsvValue = string | number | undefined;

const CSV_COLUMNS: [header: string, getValue: (row: ProductRow) => CsvValue][] = [
  ['Record number', ({ recordNumber }) => recordNumber],
  ['Operator', ({ record }) => record.operator],
  ['Job reference', ({ record }) => record.jobReference],
  ['Date', ({ record }) => record.date],
  ['Holding', ({ record }) => record.holding],
  ['Field', ({ record }) => record.field],
  ['Crop or area treated', ({ record }) => record.crop],
  ['Reason for treatment', ({ record }) => record.reason],
  ['Product', ({ product }) => product.product],
  ['MAPP or HSE number', ({ product }) => product.authorisationNo],
  ['Dose', ({ product }) => product.dosePerHa],
  ['Dose unit', ({ product }) => `${product.doseUnit}/ha`],
  ['Volume applied (L/ha)', ({ record }) => record.waterVolLHa],
  ['Total product', ({ product }) => product.totalProduct],
  [
    'Total product unit',
    ({ product }) => (product.totalProduct === undefined ? undefined : product.doseUnit),
  ],
  ['Area treated (ha)', ({ record }) => record.areaHa],
  ['Start time', ({ record }) => record.startTime],
  ['Finish time', ({ record }) => record.endTime],
  ['Total hours', ({ record }) => getTotalHours(record.startTime, record.endTime)],
  ['Weather', ({ record }) => record.weather],
  ['Wind speed (km/h)', ({ record }) => record.windSpeedKmh],
  ['Wind from', ({ record }) => record.windDirection],
  ['Equipment', ({ record }) => record.equipment],
  ['Buffer', ({ record }) => record.buffer],
  ['Notes', ({ record }) => record.notes],
];

/** No stored number is negative, so `FORMULA_START` never matches a formatted number. */
function formatCell(value: CsvValue): string | undefined {
  return typeof value === 'number' ? formatDecimal(value) : value;
}

/** Returns a header row, then one row per product of each of `records` in chronological order. */
export function buildRecordsCsv(records: readonly ApplicationRecord[]): string {
  const rows = [...records]
    .sort(compareRecords)
    .flatMap((record, index) =>
      record.products.map((product) => ({ recordNumber: index + 1, record, product })),
    );
  const table = [
    CSV_COLUMNS.map(([header]) => header),
    ...rows.map((row) => CSV_COLUMNS.map(([, getValue]) => formatCell(getValue(row)))),
  ];
  return BYTE_ORDER_MARK + unparse(table, { escapeFormulae: FORMULA_START });
}

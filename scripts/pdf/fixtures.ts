import { buildApplicationRecord } from '@/dev/sampleData/applicationRecords';
import { createSeededRandom } from '@/dev/sampleData/createSeededRandom';
import { MAX_NOTES_LENGTH, MAX_TEXT_LENGTH } from '@/src/models/logEntry';
import {
  type ApplicationRecord,
  applicationRecordSchema,
  MAX_AUTHORISATION_NO_LENGTH,
  MAX_PRODUCT_COUNT,
  MAX_PRODUCT_NAME_LENGTH,
} from '@/src/models/records/applicationRecord';

const RANDOM_TEXT_ALPHABETS = [
  'abcdefghijklmnopqrstuvwxyz     ',
  'ABCDEFGHIJKLMNOPQRSTUVWXYZ0123456789   ',
  'WWMMmmww@%-/ ',
  'aeŷŵâé°²£€&<>=+#*()[]"\'.,:;!?–- ',
];

/** Returns a valid record whose text fields come from `buildText`, and whose amounts have many digits. */
function buildFilledRecord(
  productCount: number,
  buildText: (maxLength: number) => string,
): ApplicationRecord {
  const record = buildApplicationRecord({
    operator: buildText(MAX_TEXT_LENGTH),
    jobReference: buildText(MAX_TEXT_LENGTH),
    holding: buildText(MAX_TEXT_LENGTH),
    field: buildText(MAX_TEXT_LENGTH),
    crop: buildText(MAX_TEXT_LENGTH),
    reason: buildText(MAX_TEXT_LENGTH),
    equipment: buildText(MAX_TEXT_LENGTH),
    weather: buildText(MAX_TEXT_LENGTH),
    buffer: buildText(MAX_TEXT_LENGTH),
    notes: buildText(MAX_NOTES_LENGTH),
    areaHa: 1 / 12,
    waterVolLHa: 49_999.99,
    startTime: '00:00',
    endTime: '23:59',
    products: Array.from({ length: productCount }, () => ({
      product: buildText(MAX_PRODUCT_NAME_LENGTH),
      authorisationNo: buildText(MAX_AUTHORISATION_NO_LENGTH),
      dosePerHa: 4999.999,
      doseUnit: 'kg',
      totalProduct: 4_999_999,
    })),
  });
  return applicationRecordSchema.parse(record);
}

/** Returns a record with the most products, in which `pattern` fills every text field to its limit. */
export function buildLimitRecord(pattern: string): ApplicationRecord {
  return buildFilledRecord(MAX_PRODUCT_COUNT, (maxLength) => pattern.repeat(maxLength).slice(0, maxLength));
}

/** Returns `count` records with random text, text lengths and product counts. */
export function buildRandomRecords(count: number, seed: number): ApplicationRecord[] {
  const getRandom = createSeededRandom(seed);
  const getRandomIndex = (length: number): number => Math.floor(getRandom() * length);
  return Array.from({ length: count }, () => {
    const alphabet = RANDOM_TEXT_ALPHABETS[getRandomIndex(RANDOM_TEXT_ALPHABETS.length)];
    return buildFilledRecord(1 + getRandomIndex(MAX_PRODUCT_COUNT), (maxLength) =>
      Array.from(
        { length: 1 + getRandomIndex(maxLength) },
        () => alphabet[getRandomIndex(alphabet.length)],
      ).join(''),
    );
  });
}

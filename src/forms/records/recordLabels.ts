import type { ProductValues } from './recordValues';

const LABELS_BEFORE_PRODUCTS = {
  date: 'Date',
  startTime: 'Start time',
  endTime: 'End time',
  holding: 'Holding or site',
  field: 'Field or location',
  crop: 'Crop or surface',
  reason: 'Reason for treatment',
  area: 'Area treated',
};

const LABELS_AFTER_PRODUCTS = {
  waterVolLHa: 'Water volume',
  operator: 'Operator',
  equipment: 'Equipment',
  buffer: 'Buffer zone',
  weather: 'Weather',
  windSpeedKmh: 'Wind speed',
  windDirection: 'Wind from',
  jobReference: 'Job reference',
  notes: 'Notes',
};

export const RECORD_LABELS = { ...LABELS_BEFORE_PRODUCTS, ...LABELS_AFTER_PRODUCTS };

/** Products after the first are numbered, so that every label in the form is unique. */
export function getProductLabels(productIndex: number): Record<keyof ProductValues, string> {
  const suffix = productIndex === 0 ? '' : ` (product ${productIndex + 1})`;
  return {
    product: productIndex === 0 ? 'Product' : `Product ${productIndex + 1}`,
    authorisationNo: `MAPP or HSE number${suffix}`,
    dose: `Dose${suffix}`,
    total: `Total used${suffix}`,
  };
}

/** Returns the labels of a form with `productCount` products, by field name and in form order. */
export function getFieldLabels(productCount: number): Record<string, string> {
  const productEntries = Array.from({ length: productCount }, (_, index) =>
    Object.entries(getProductLabels(index)).map(([name, label]) => [`products.${index}.${name}`, label]),
  );
  return {
    ...LABELS_BEFORE_PRODUCTS,
    ...Object.fromEntries(productEntries.flat()),
    ...LABELS_AFTER_PRODUCTS,
  };
}

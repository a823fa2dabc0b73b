export const PICTOGRAM_IDS = [
  'GHS01',
  'GHS02',
  'GHS03',
  'GHS04',
  'GHS05',
  'GHS06',
  'GHS07',
  'GHS08',
  'GHS09',
] as const;
export type PictogramId = (typeof PICTOGRAM_IDS)[number];

export interface Pictogram {
  id: PictogramId;
  name: string;
  /** A complete SVG document with a square `viewBox` and no intrinsic size. */
  svg: string;
}

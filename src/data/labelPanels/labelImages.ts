// Separate from index.ts, which Node scripts import: only Metro can resolve an image module.
const LABEL_IMAGES: Partial<Record<string, number>> = {
  'label-01': require('@/src/assets/labels/label-01.webp'),
  'label-02': require('@/src/assets/labels/label-02.webp'),
  'label-03': require('@/src/assets/labels/label-03.webp'),
  'label-04': require('@/src/assets/labels/label-04.webp'),
  'label-05': require('@/src/assets/labels/label-05.webp'),
  'label-06': require('@/src/assets/labels/label-06.webp'),
  'label-07': require('@/src/assets/labels/label-07.webp'),
  'label-08': require('@/src/assets/labels/label-08.webp'),
  'label-09': require('@/src/assets/labels/label-09.webp'),
  'label-10': require('@/src/assets/labels/label-10.webp'),
  'label-11': require('@/src/assets/labels/label-11.webp'),
  'label-12': require('@/src/assets/labels/label-12.webp'),
};

/** Returns the Metro asset id of the image for the panel with `id`, and throws if there is none. */
export function getLabelImage(id: string): number {
  const assetId = LABEL_IMAGES[id];
  if (assetId === undefined) {
    throw new Error(`No label image is registered for id "${id}".`);
  }
  return assetId;
}

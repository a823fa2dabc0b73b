import sharp from 'sharp';

const PALETTE_SIZE = 16;

/**
 * Quantises `screenshot` to a small palette and encodes it as lossless WebP. Lossy WebP of the same
 * byte size blurs small print.
 */
export async function encodeLabelImage(screenshot: Buffer): Promise<Buffer> {
  const quantisedImage = await sharp(screenshot).png({ colours: PALETTE_SIZE, dither: 0 }).toBuffer();
  return sharp(quantisedImage).webp({ lossless: true, effort: 6 }).toBuffer();
}

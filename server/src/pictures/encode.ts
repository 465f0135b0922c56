import sharp from 'sharp';
import { SIZES, type Size } from './source';

const LOWEST_QUALITY = 1;

/** Encodes RGBA pixels as WebP, at a lower quality if that is needed to keep to the size's bytes. */
export async function encode(pixels: Buffer, size: Size): Promise<Buffer> {
  const { width, height, maxBytes } = SIZES[size];
  let quality: number = SIZES[size].quality;
  for (;;) {
    const bytes = await sharp(pixels, { raw: { width, height, channels: 4 } })
      .removeAlpha()
      .webp({ quality, effort: 2 })
      .toBuffer();
    if (bytes.length <= maxBytes || quality === LOWEST_QUALITY) return bytes;
    // Size falls about half as fast as quality, and aiming low saves a third try.
    quality = Math.max(LOWEST_QUALITY, Math.floor(quality * (maxBytes / bytes.length) ** 2.3) - 2);
  }
}

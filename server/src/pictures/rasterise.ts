import { renderAsync } from '@resvg/resvg-js';
import sharp from 'sharp';
import { SIZES, type Size } from './source';

/** Turns a drawing into WebP. Both halves run on Node's thread pool. */
export async function rasterise(svg: string, size: Size): Promise<Buffer> {
  const { width, height, quality } = SIZES[size];
  const { pixels } = await renderAsync(svg, {
    fitTo: { mode: 'width', value: width },
    font: { loadSystemFonts: false },
  });
  return sharp(pixels, { raw: { width, height, channels: 4 } })
    .removeAlpha()
    .webp({ quality, effort: 2 })
    .toBuffer();
}

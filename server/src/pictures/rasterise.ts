import { renderAsync } from '@resvg/resvg-js';
import { encode } from './encode';
import { SIZES, type Size } from './source';

/** Turns a drawing into WebP. Both halves run on Node's thread pool. */
export async function rasterise(svg: string, size: Size): Promise<Buffer> {
  const { pixels } = await renderAsync(svg, {
    fitTo: { mode: 'width', value: SIZES[size].width },
    font: { loadSystemFonts: false },
  });
  return encode(pixels, size);
}

import { readFile, stat } from 'node:fs/promises';
import sharp from 'sharp';
import { OperatorError } from '../errors';
import { encode } from './encode';
import { SIZES, type Size, type StoredPhoto } from './source';

const MAX_MEGABYTES = 30;
const MAX_MEGAPIXELS = 64;
const FORMATS = ['jpeg', 'png', 'webp'];

export class PhotoError extends OperatorError {
  constructor(
    readonly file: string,
    readonly reason: string
  ) {
    super(`${file}: ${reason}`);
  }
}

async function readPhoto(file: string): Promise<Buffer> {
  if ((await stat(file)).size > MAX_MEGABYTES * 1e6) {
    throw new PhotoError(file, `The photo is over ${MAX_MEGABYTES} MB.`);
  }
  const bytes = await readFile(file);
  const { format, width, height } = await sharp(bytes, { limitInputPixels: false }).metadata();
  if (!FORMATS.includes(format)) {
    throw new PhotoError(file, `The photo must be a JPEG, PNG or WebP, but it is ${format}.`);
  }
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    throw new PhotoError(file, `The photo is over ${MAX_MEGAPIXELS} megapixels.`);
  }
  return bytes;
}

async function resize(original: Buffer, size: Size): Promise<Buffer> {
  // Bare pixels carry none of the original's metadata.
  const pixels = await sharp(original, { failOn: 'error' })
    .autoOrient()
    .resize(SIZES[size].width, SIZES[size].height, { fit: 'cover' })
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer();
  return encode(pixels, size);
}

/** An editor's photo in both sizes: upright, cropped to 4:3 and without metadata. */
export async function processPhoto(file: string, order: number): Promise<StoredPhoto[]> {
  try {
    const original = await readPhoto(file);
    return [
      { order, size: 'card', bytes: await resize(original, 'card') },
      { order, size: 'full', bytes: await resize(original, 'full') },
    ];
  } catch (error) {
    if (error instanceof PhotoError) throw error;
    const [cause] = (error as Error).message.split('\n');
    throw new PhotoError(file, `The photo cannot be read: ${cause}`);
  }
}

export async function averageColor(photo: Buffer): Promise<string> {
  const pixel = await sharp(photo).resize(1, 1, { fit: 'fill' }).raw().toBuffer();
  return `#${pixel.toString('hex', 0, 3)}`;
}

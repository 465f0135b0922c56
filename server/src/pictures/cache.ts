import { randomUUID } from 'node:crypto';
import { mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { FastifyBaseLogger } from 'fastify';
import pLimit from 'p-limit';
import { drawPicture } from './draw';
import { rasterise } from './rasterise';
import type { PictureSource, Size } from './source';

/** Half of Node's thread pool, which also reads files, compresses and hashes passwords. */
const DRAWN_AT_ONCE = 2;

/** Draws each picture once and keeps it in a folder, which may be emptied at any time. */
export class DrawingCache {
  private readonly limit = pLimit(DRAWN_AT_ONCE);
  private readonly underWay = new Map<string, Promise<Buffer>>();

  constructor(
    private readonly folder: string,
    private readonly log: FastifyBaseLogger
  ) {}

  get({ hash, subject }: PictureSource, order: number, size: Size): Promise<Buffer> {
    const file = path.join(this.folder, subject.id, `${hash}-${order}-${size}.webp`);
    const draw = async (): Promise<Buffer> => {
      const bytes = await this.limit(() => rasterise(drawPicture(subject, order), size));
      await keep(file, hash, bytes).catch((error: unknown) =>
        this.log.warn(error, 'A picture could not be kept, so it will be drawn again.')
      );
      return bytes;
    };
    const picture =
      this.underWay.get(file) ??
      readFile(file)
        .catch(draw)
        .finally(() => this.underWay.delete(file));
    this.underWay.set(file, picture);
    return picture;
  }
}

/** Writes the file whole or not at all, and drops the recipe's outdated pictures. */
async function keep(file: string, hash: string, bytes: Buffer): Promise<void> {
  const folder = path.dirname(file);
  const draft = `${file}.${randomUUID()}`;
  await mkdir(folder, { recursive: true });
  await writeFile(draft, bytes);
  await rename(draft, file);
  const outdated = (await readdir(folder)).filter((name) => !name.startsWith(hash));
  await Promise.all(outdated.map((name) => rm(path.join(folder, name), { force: true })));
}

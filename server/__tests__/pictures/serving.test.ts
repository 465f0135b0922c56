import { cpSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { catalogPageSchema } from '@meal-prep/core/catalog/schema';
import { DrawingCache } from '@meal-prep/server/pictures/cache';
import { addPictures } from '@meal-prep/server/pictures/publish';
import { SIZES } from '@meal-prep/server/pictures/source';
import { readSoundCatalog } from '@meal-prep/server/publishing/folder';
import { startFakeServer, type FakeServer } from '@meal-prep/server/testing/fakeServer';
import sharp from 'sharp';

const FIXTURE = path.join(__dirname, '../fixtures/catalog');
const ID = 'ginger-pork';

let folder: string;
let server: FakeServer;

beforeEach(async () => {
  folder = mkdtempSync(path.join(tmpdir(), 'pictures-test-'));
  cpSync(FIXTURE, folder, { recursive: true });
  server = await startFakeServer({ catalog: folder, now: () => new Date('2030-01-01') });
});

afterEach(async () => {
  await server.close();
  rmSync(folder, { recursive: true });
});

async function published() {
  const { recipes } = catalogPageSchema.parse((await server.api.inject('/catalog')).json());
  return recipes.find(({ id }) => id === ID)!;
}

const get = (url: string) => fetch(server.url + url);
const bytesOf = async (url: string) => Buffer.from(await (await get(url)).arrayBuffer());
const addPhoto = (name: string, bytes: Buffer | string) =>
  writeFileSync(path.join(folder, 'recipes', name), bytes);
const plain = (width: number, height: number, background: string) =>
  sharp({ create: { width, height, channels: 3, background } });

describe('drawings', () => {
  test('the dish and each step answer with a picture of their own, to be cached for good', async () => {
    const recipe = await published();
    const urls = [recipe.photoUrl, ...recipe.steps.map((step) => step.photoUrl)];
    const cards = await Promise.all(urls.map((url) => bytesOf(`${url}?size=card`)));

    expect(recipe.illustrated).toBe(true);
    expect(new Set(cards.map(String)).size).toBe(urls.length);
    for (const card of cards) {
      expect(await sharp(card).metadata()).toMatchObject({
        format: 'webp',
        width: SIZES.card.width,
      });
    }
    const full = await get(recipe.photoUrl);
    expect(full.headers.get('content-type')).toBe('image/webp');
    expect(full.headers.get('cache-control')).toContain('immutable');
    expect((await sharp(await full.arrayBuffer()).metadata()).width).toBe(SIZES.full.width);
  });

  test('an edit changes the address, and the old one leads to the new picture', async () => {
    const before = await published();
    const old = await bytesOf(`${before.photoUrl}?size=card`);
    const catalog = await readSoundCatalog(folder);
    catalog.recipes.find(({ recipe }) => recipe.id === ID)!.drawing.container = 'jar';
    await server.publish(catalog);

    const { photoUrl } = await published();
    const stale = await get(`${before.photoUrl}?size=card`);
    expect(photoUrl).not.toBe(before.photoUrl);
    expect(stale.url).toBe(`${server.url}${photoUrl}?size=card`);
    expect(old.equals(Buffer.from(await stale.arrayBuffer()))).toBe(false);
  });

  test('only pictures of catalog recipes, in the fixed sizes, can be asked for', async () => {
    const { photoUrl, steps } = await published();
    const statusOf = async (url: string) => (await get(url)).status;

    expect(await statusOf(photoUrl.replace(ID, 'no-such-dish'))).toBe(404);
    expect(await statusOf(photoUrl.replace(/dish$/, `${steps.length + 1}`))).toBe(404);
    expect(await statusOf(photoUrl.replace(/dish$/, '0'))).toBe(400);
    expect(await statusOf(photoUrl.replace(ID, '..%2Fx'))).toBe(400);
    expect(await statusOf(`${photoUrl}?size=4000`)).toBe(400);
  });

  test('the cache serves what it kept, and drops outdated pictures', async () => {
    const { source } = await addPictures((await readSoundCatalog(folder)).recipes[0]);
    const cache = new DrawingCache(path.join(folder, 'cache'), server.api.log);
    const kept = path.join(folder, 'cache', source.subject.id);
    await cache.get(source, 0, 'card');
    writeFileSync(path.join(kept, readdirSync(kept)[0]), 'kept');

    expect(String(await cache.get(source, 0, 'card'))).toBe('kept');
    await cache.get({ ...source, hash: 'newer' }, 0, 'card');
    expect(readdirSync(kept)).toEqual(['newer-0-card.webp']);
  });

  test('a picture is still served when it cannot be kept', async () => {
    const { source } = await addPictures((await readSoundCatalog(folder)).recipes[0]);
    const cache = new DrawingCache(path.join(folder, 'ingredients.csv'), server.api.log);

    expect((await sharp(await cache.get(source, 0, 'card')).metadata()).format).toBe('webp');
  });
});

describe("an editor's photo", () => {
  test('is served upright and without its metadata', async () => {
    // Red on the left, with a note that the camera was on its side: upright, red is at the top.
    const sideways = plain(400, 300, 'blue')
      .composite([{ input: await plain(200, 300, 'red').png().toBuffer(), left: 0, top: 0 }])
      .withExif({ IFD0: { Artist: 'Private name' } })
      .withMetadata({ orientation: 6 });
    addPhoto(`${ID}.jpg`, await sideways.jpeg().toBuffer());
    await server.publish(folder);

    const recipe = await published();
    const photo = await bytesOf(`${recipe.photoUrl}?size=card`);
    const topRight = { left: SIZES.card.width - 10, top: 10, width: 1, height: 1 };
    const [red, , blue] = await sharp(photo).extract(topRight).raw().toBuffer();
    expect(recipe.illustrated).toBe(false);
    expect(red - blue).toBeGreaterThan(200);
    expect((await sharp(photo).metadata()).exif).toBeUndefined();
  });

  test.each([
    ['grey', plain(60, 40, '#808080').toColourspace('b-w').png()],
    ['16-bit', plain(60, 40, '#808080').toColourspace('rgb16').png()],
    ['see-through', plain(60, 40, 'black').ensureAlpha(0.5).png()],
  ])('may be a %s PNG, and may be of one step alone', async (_kind, image) => {
    addPhoto(`${ID}.2.png`, await image.toBuffer());
    await server.publish(folder);

    const recipe = await published();
    const { channels } = await sharp(await bytesOf(recipe.steps[1].photoUrl!)).stats();
    expect(recipe.illustrated).toBe(true);
    expect(channels.map(({ mean }) => Math.round(mean / 16))).toEqual([8, 8, 8]);
  });

  test.each([
    ['text', async () => 'not a photo', 'cannot be read'],
    [
      'cut short',
      async () => (await plain(900, 900, 'red').jpeg().toBuffer()).subarray(0, 2000),
      'cannot be read',
    ],
    ['of another format', () => plain(9, 9, 'red').gif().toBuffer(), 'it is gif'],
    ['enormous', () => plain(8200, 8000, 'red').jpeg().toBuffer(), 'megapixels'],
  ])('is refused by name when it is %s', async (_fault, make, reason) => {
    addPhoto(`${ID}.jpg`, await make());

    await expect(server.publish(folder)).rejects.toThrow(new RegExp(`${ID}\\.jpg.*${reason}`));
    expect((await published()).illustrated).toBe(true);
  });
});

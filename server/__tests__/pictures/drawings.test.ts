import { createHash } from 'node:crypto';
import path from 'node:path';
import { STEP_KINDS, VESSELS } from '@meal-prep/core/catalog/vocabulary';
import { readCatalog } from '@meal-prep/server/catalog/readCatalog';
import { drawPicture, placeholderColor } from '@meal-prep/server/pictures/draw';
import { Progress } from '@meal-prep/server/pictures/food/progress';
import { subjectOf } from '@meal-prep/server/pictures/publish';
import { rasterise } from '@meal-prep/server/pictures/rasterise';
import { DISH, SIZES, type Subject } from '@meal-prep/server/pictures/source';
import { CONTAINERS, CUTS, FORMS, SHAPES } from '@meal-prep/server/pictures/vocabulary';
import fc from 'fast-check';
import uniqBy from 'lodash/uniqBy';
import sharp from 'sharp';

const BROKEN = /NaN|undefined|Infinity|null/;

const subjectsIn = async (folder: string) =>
  (await readCatalog(path.join(__dirname, folder))).catalog.recipes.map(subjectOf);

describe('the bundled catalog', () => {
  let subjects: Subject[];
  beforeAll(async () => {
    subjects = await subjectsIn('../../../catalog');
  });

  test('every dish has a drawing that no other shares', () => {
    const digests = subjects.map((subject) => {
      const svg = drawPicture(subject, DISH);
      expect([subject.id, BROKEN.test(svg)]).toEqual([subject.id, false]);
      return createHash('sha1').update(svg).digest('hex');
    });
    expect(subjects.length).toBeGreaterThan(0);
    expect(new Set(digests).size).toBe(subjects.length);
  });

  test.each(STEP_KINDS)('every %s step has a drawing', (kind) => {
    const broken = subjects.flatMap((subject) =>
      subject.steps
        .filter((step) => step.kind === kind && BROKEN.test(drawPicture(subject, step.order)))
        .map((step) => `${subject.id} ${step.order}`)
    );
    expect(broken).toEqual([]);
  });

  test('a dish of each form makes a card that is small and far from blank', async () => {
    for (const subject of uniqBy(subjects, 'form')) {
      const card = await rasterise(drawPicture(subject, DISH), 'card');
      expect(card.length).toBeLessThanOrEqual(SIZES.card.maxBytes);
      expect((await sharp(card).stats()).entropy).toBeGreaterThan(4);
    }
  });
});

describe('food through the steps', () => {
  async function foodAt(id: string, order: number) {
    const subject = (await subjectsIn('../fixtures/catalog')).find((one) => one.id === id)!;
    const foods = new Progress(subject).after(subject.steps[order - 1]);
    return Object.fromEntries(foods.map((food) => [food.id, food]));
  }

  test('meat is raw and alone on the board, and browned with the onion in the pan', async () => {
    const onBoard = await foodAt('ginger-pork', 2);
    const inPan = await foodAt('ginger-pork', 3);

    expect(onBoard['pork-loin-steak']).toMatchObject({ cooked: false, cut: 'slices' });
    expect(onBoard.onion).toBeUndefined();
    expect(inPan['pork-loin-steak']).toMatchObject({ cooked: true, browned: true });
    expect(inPan.onion.cooked).toBe(true);
  });

  test('eggs are whole while they boil', async () => {
    expect((await foodAt('soy-marinated-eggs', 2)).egg.cut).toBe('whole');
  });
});

test('any recipe that the format allows is drawn, and always the same way', () => {
  const color = fc.nat(0xffffff).map((value) => `#${value.toString(16).padStart(6, '0')}`);
  const ingredient = fc.record({
    grams: fc.constantFrom(0, 1, 15, 120, 600, 5000),
    cut: fc.constantFrom(null, ...CUTS),
    look: fc.record({
      shape: fc.constantFrom(...SHAPES),
      color,
      cookedColor: color,
      accentColor: fc.option(color),
    }),
  });
  const recipe = fc.record({
    form: fc.constantFrom(...FORMS),
    container: fc.constantFrom(...CONTAINERS),
    color: fc.option(color),
    ingredients: fc.array(ingredient, { maxLength: 7 }),
    kind: fc.constantFrom(...STEP_KINDS),
    toolIds: fc.subarray(['board', ...VESSELS], { maxLength: 2 }),
    text: fc.constantFrom('Boil, covered.', 'Shape and fry.', 'Drain.', '<b>&'),
  });

  fc.assert(
    fc.property(recipe, ({ kind, toolIds, text, ...drawing }) => {
      const ingredients = drawing.ingredients.map((one, i) => ({
        ...one,
        ingredientId: `food-${i}`,
      }));
      const ingredientIds = ingredients.map((one) => one.ingredientId);
      const subject: Subject = {
        ...drawing,
        id: 'any',
        ingredients,
        steps: [
          { order: 1, kind, toolIds, text, dependsOn: [], ingredientIds },
          { order: 2, kind: 'assemble', toolIds: [], text, dependsOn: [1], ingredientIds: [] },
        ],
      };
      const [dish, step] = [drawPicture(subject, DISH), drawPicture(subject, 1)];
      expect(BROKEN.test(dish + step)).toBe(false);
      expect(drawPicture(subject, DISH) === dish).toBe(true);
      expect(placeholderColor(subject)).toMatch(/^#[0-9a-f]{6}$/);
    }),
    { seed: 7, numRuns: 120 }
  );
});

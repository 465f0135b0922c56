import { toggleChange } from '@meal-prep/core/shopping/changes';
import { isBought } from '@meal-prep/core/shopping/lines';
import fc from 'fast-check';
import sumBy from 'lodash/sumBy';
import { phoneWith, recipe } from './support';

const RUNS = { seed: 4, numRuns: 200 };
const servings = fc.integer({ min: 1, max: 8 });
const amount = fc.tuple(
  fc.constantFrom('onion', 'salt', 'rice', 'egg'),
  fc.option(fc.integer({ min: 1, max: 2000 }).map((twentieths) => twentieths / 20)),
  fc.constantFrom('g', 'tsp', 'pc')
);
const batches = fc
  .array(fc.tuple(fc.array(amount, { minLength: 1, maxLength: 5 }), servings, servings), {
    minLength: 2,
    maxLength: 6,
  })
  .map((all) =>
    all.map(([amounts, base, wanted], at) => [recipe(`r${at}`, amounts, base), wanted])
  );

const queue = (all) => all.reduce((phone, [dish, wanted]) => phone.add(dish, wanted), phoneWith());

/** Taps by id, since two lines can share a name. */
function checkAll(phone) {
  for (const line of phone.lines()) phone.save([toggleChange(phone.state, line)]);
  return phone;
}

const holdsFor = (check) => () => fc.assert(fc.property(batches, check), RUNS);

test(
  'the order of recipes does not matter',
  holdsFor((all) => {
    expect(queue([...all].reverse()).lines()).toEqual(queue(all).lines());
  })
);

test(
  'no amount is zero or lost, and no ingredient is missing',
  holdsFor((all) => {
    const lines = queue(all).lines();
    const uses = all.flatMap(([dish, wanted]) =>
      dish.ingredients.map((use) => ({ ...use, scaled: (use.qty * wanted) / dish.baseServings }))
    );
    for (const { ingredientId, unit, qty, recipeId } of uses) {
      const own = lines.filter((line) => line.ingredientId === ingredientId);
      expect(own.flatMap((line) => line.shares.map((share) => share.recipeId))).toContain(recipeId);
      if (qty === null) continue;
      const wanted = sumBy(
        uses.filter((use) => use.ingredientId === ingredientId && use.unit === unit),
        'scaled'
      );
      expect(own.filter((line) => line.unit === unit).map((line) => line.qty)).toEqual([
        expect.closeTo(wanted, 6),
      ]);
    }
    expect(
      queue(all)
        .shown()
        .filter((line) => / 0 /.test(line))
    ).toEqual([]);
  })
);

test(
  'building twice changes nothing',
  holdsFor(([last, ...rest]) => {
    const phone = checkAll(queue(rest))
      .clearChecked()
      .add(...last)
      .build();
    const records = new Map(phone.state.items);
    const lines = phone.lines();
    expect(phone.build().lines()).toEqual(lines);
    expect(phone.state.items).toEqual(records);
  })
);

test(
  'checks and manual items survive while their lines do',
  holdsFor(([last, ...rest]) => {
    const phone = checkAll(queue(rest).type('foil', '2'));
    let lasting = phone.lines().map(({ id }) => id);
    for (const step of [
      () => phone.add(...last),
      phone.build,
      ...rest.map(
        ([dish]) =>
          () =>
            phone.remove(dish)
      ),
    ]) {
      const lines = step()
        .lines()
        .filter(({ id }) => lasting.includes(id));
      expect(lines.filter((line) => !line.checked)).toEqual([]);
      lasting = lines.map(({ id }) => id);
    }
    expect(phone.shown()).toContain('[x] foil 2');
  })
);

test(
  'a list bought in full stays bought as it is cooked, and then leaves no check',
  holdsFor((all) => {
    const phone = checkAll(queue(all));
    for (const [dish] of all) {
      expect(
        phone
          .finish(dish)
          .lines()
          .filter((line) => !isBought(line))
      ).toEqual([]);
    }
    for (const batch of all) phone.add(...batch);
    expect(phone.lines()).toEqual(queue(all).lines());
  })
);

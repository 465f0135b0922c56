import { formatAmount } from '@meal-prep/core/amounts/format';
import { scaleAmount } from '@meal-prep/core/amounts/scale';
import { UNITS } from '@meal-prep/core/catalog/vocabulary';
import fc from 'fast-check';

test.each([
  [200, 'g', 2, 4, '400 g'],
  [400, 'g', 6, 7, '467 g'],
  [0.5, 'pc', 4, 1, '0.5 pc'],
  [1, 'g', 4, 1, '1 g'],
  [1, 'pc', 4, 5, '1.5 pc'],
  [0.25, 'tsp', 8, 1, '¼ tsp'],
  [3, 'tsp', 2, 4, '2 tbsp'],
  [null, 'tsp', 2, 8, 'to taste'],
] as const)('%s %s for %s, set to %s, is %s', (qty, unit, base, servings, shown) => {
  expect(formatAmount(scaleAmount({ qty, unit }, servings, base), 'metric')).toBe(shown);
});

test.each([
  [999.6, 'g', '1 kg', '2 lb 3 oz'],
  [1250, 'g', '1.25 kg', '2 lb 12 oz'],
  [1167, 'g', '1167 g', '2 lb 9 oz'],
  [400, 'g', '400 g', '14.1 oz'],
  [453, 'g', '453 g', '1 lb'],
  [5, 'g', '5 g', '5 g'],
  [1500, 'ml', '1.5 l', '6¼ cups'],
  [250, 'ml', '250 ml', '1 cup'],
  [200, 'ml', '200 ml', '7 fl oz'],
  [30, 'ml', '30 ml', '2 tbsp'],
  [5, 'ml', '5 ml', '1 tsp'],
  [1.5, 'tsp', '1½ tsp', '1½ tsp'],
  [4, 'tsp', '4 tsp', '4 tsp'],
  [4.5, 'tsp', '1½ tbsp', '1½ tbsp'],
  [25, 'tsp', '8¼ tbsp', '8¼ tbsp'],
  [1, 'clove', '1 clove', '1 clove'],
  [2.4, 'slice', '2.5 slices', '2.5 slices'],
] as const)('%s %s is %s, or %s in US measures', (qty, unit, metric, us) => {
  expect([formatAmount({ qty, unit }, 'metric'), formatAmount({ qty, unit }, 'us')]).toEqual([
    metric,
    us,
  ]);
});

const SIZES = {
  g: 1,
  kg: 1000,
  oz: 28.35,
  lb: 453.6,
  ml: 1,
  l: 1000,
  tsp: 4.93,
  tbsp: 14.79,
  'fl oz': 29.57,
  cup: 236.6,
};
const FRACTIONS = { '': 0, '¼': 0.25, '½': 0.5, '¾': 0.75 };

const readBack = (shown) =>
  [...shown.matchAll(/([\d.]*)([¼½¾]?) (fl oz|kg|oz|lb|ml|tbsp|tsp|cup|g|l)/g)].reduce(
    (sum, [, whole, part, unit]) => sum + (Number(whole) + FRACTIONS[part]) * SIZES[unit],
    0
  );

const measures = fc.constantFrom('metric', 'us');

test('no amount is shown as zero, or with float noise', () => {
  fc.assert(
    fc.property(
      fc.double({ min: 1e-4, max: 1e5, noNaN: true }),
      fc.constantFrom(...UNITS),
      measures,
      (qty, unit, system) => {
        expect(formatAmount({ qty, unit }, system)).toMatch(
          /^([1-9]\d*(\.\d\d?|[¼½¾])?|0\.[1-9]|[¼½¾]) [a-z]/
        );
      }
    ),
    { seed: 1, numRuns: 2000 }
  );
});

test('a weight or volume reads back within a tenth of its size', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 10, max: 5000 }),
      fc.constantFrom('g', 'ml'),
      measures,
      (qty, unit, system) => {
        expect(Math.abs(readBack(formatAmount({ qty, unit }, system)) / qty - 1)).toBeLessThan(0.1);
      }
    ),
    { seed: 1, numRuns: 2000 }
  );
});

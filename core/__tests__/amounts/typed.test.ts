import { readQuantity } from '@meal-prep/core/amounts/typed';

test.each([
  ...[
    '1/2',
    '½',
    '0,5',
    '0.5',
    '.5',
    ',5',
    ' 1 / 2 ',
    '1⁄2',
    '０．５',
    '１／２',
    '٠٫٥',
    '0,500',
  ].map((typed) => [typed, 0.5]),
  ...['1 1/2', '1½', '1 ½', '1-1/2', '1,50', '1\u00a01/2'].map((typed) => [typed, 1.5]),
  ...['1000', '1,000', '1 000', '1\u202f000', '1,000.0', '1.000,0', '१०००'].map((typed) => [
    typed,
    1000,
  ]),
  ['2.', 2],
  ['1 1/3', 1.333],
  ['1.333', 1.333],
  ['', null],
  ['  ', null],
] as [string, number | null][])('%j is %s', (typed, qty) => {
  expect(readQuantity(typed)).toEqual({ qty, unit: '' });
});

test.each([
  ['500g', 500, 'g'],
  ['1,5 kg', 1.5, 'kg'],
  ['2 big tins', 2, 'big tins'],
])('%j brings its unit', (typed, qty, unit) => {
  expect(readQuantity(typed)).toEqual({ qty, unit });
});

test.each([
  ...['0', '0,0', '-1', '-0,5', '0/3', '0.0001'].map((typed) => [typed, 'above 0']),
  ...['some', '1/0', '2-3', '1 2', '1.2.3', '1,2,3', '1e3', '2 x 400', '9'.repeat(500)].map(
    (typed) => [typed, 'Enter a number']
  ),
  ['1,500', 'Enter 1500 or 1.5.'],
  ['2.000', 'Enter 2000 or 2.'],
  ['2000000', 'a million or less'],
])('%j is refused', (typed, reason) => {
  expect(readQuantity(typed)).toEqual({ problem: expect.stringContaining(reason) });
});

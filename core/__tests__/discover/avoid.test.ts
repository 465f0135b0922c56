import { avoidedIn, createAvoidance } from '../../src/discover/avoid';
import { ingredient, recipe } from './support';

// What is made from a food stands before it, so that one pass over the table would miss it.
const TABLE = [
  ingredient('coleslaw', { contains: ['mayonnaise', 'cabbage'] }),
  ingredient('mayonnaise', { contains: ['egg'] }),
  ingredient('egg', { allergens: ['egg'] }),
  ingredient('cabbage', { contains: ['coleslaw-mix'] }),
  ingredient('coleslaw mix', { contains: ['cabbage'] }),
  ingredient('rice'),
];
const NOTHING = { avoidedAllergens: [], avoidedIngredientIds: [] };
const avoiding = (foods) => createAvoidance({ ...NOTHING, ...foods }, TABLE);
const WRAP = recipe('Wrap', ['coleslaw', 'rice'], { allergens: ['egg'] });

test.each([{ avoidedAllergens: ['egg'] }, { avoidedIngredientIds: ['egg'] }])(
  '%j hides whatever is made from egg, however remotely',
  (foods) => {
    const { avoidsRecipe, avoidsAnyOf } = avoiding(foods);
    expect(avoidsRecipe(WRAP)).toBe(true);
    expect(avoidsAnyOf(['rice', 'mayonnaise'])).toBe(true);
    expect(avoidsAnyOf(['rice', 'cabbage'])).toBe(false);
  }
);

test('avoiding a product does not hide what it is made from', () => {
  expect(avoiding({ avoidedIngredientIds: ['mayonnaise'] }).avoidsAnyOf(['egg'])).toBe(false);
});

test('foods that contain each other are both avoided', () => {
  expect(avoiding({ avoidedIngredientIds: ['cabbage'] }).avoidsAnyOf(['coleslaw-mix'])).toBe(true);
});

test("a recipe's own allergens count without the table", () => {
  const { avoidsRecipe } = createAvoidance({ ...NOTHING, avoidedAllergens: ['egg'] }, []);
  expect(avoidsRecipe(WRAP)).toBe(true);
  expect(avoiding({}).avoidsRecipe(WRAP)).toBe(false);
});

test('a recipe names what the user avoids in it', () => {
  expect(avoidedIn(WRAP, { ...NOTHING, avoidedAllergens: ['egg', 'milk'] }, TABLE)).toMatchObject({
    allergens: ['egg'],
    ingredients: [{ name: 'coleslaw' }],
  });
});

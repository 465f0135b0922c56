/** In the order of a typical supermarket, which is the shopping list's default. */
export const AISLES = [
  'Fruit and vegetables',
  'Meat',
  'Fish',
  'Dairy and eggs',
  'Chilled',
  'Bakery',
  'Rice, pasta and grains',
  'Tins and jars',
  'Oils and sauces',
  'Herbs and spices',
  'World foods',
  'Baking',
  'Nuts and dried fruit',
  'Drinks',
  'Frozen',
  'Other',
] as const;
export type Aisle = (typeof AISLES)[number];

/** The fourteen that UK and EU labels must declare. */
export const ALLERGENS = [
  'gluten',
  'egg',
  'milk',
  'soy',
  'peanut',
  'tree-nut',
  'sesame',
  'fish',
  'crustacean',
  'mollusc',
  'celery',
  'mustard',
  'sulphite',
  'lupin',
] as const;
export type Allergen = (typeof ALLERGENS)[number];

/** As stored. Kilograms, litres and tablespoons are g, ml and tsp shown another way. */
export const UNITS = ['g', 'ml', 'tsp', 'pc', 'clove', 'slice', 'sheet'] as const;
export type Unit = (typeof UNITS)[number];

export const STEP_KINDS = ['prep', 'microwave', 'stove', 'oven', 'wait', 'assemble'] as const;
export type StepKind = (typeof STEP_KINDS)[number];

export const isHandsOn = (kind: StepKind): boolean =>
  kind === 'prep' || kind === 'stove' || kind === 'assemble';

/** What a step leaves on its tools, in the order in which the board may meet them. */
export const RESIDUES = ['plain', 'fish', 'meat', 'poultry', 'dish'] as const;
export type Residue = (typeof RESIDUES)[number];

export const isRaw = (residue: Residue): boolean => residue !== 'plain' && residue !== 'dish';

export const VESSELS = ['pan', 'pot', 'bowl', 'heatproof-bowl', 'tray'] as const;
export type Vessel = (typeof VESSELS)[number];

export const DISH_KINDS = ['main', 'side', 'vegetable'] as const;
export type DishKind = (typeof DISH_KINDS)[number];

/** An editor sets `lunchbox`; the rest follow from the ingredients and steps. */
export const TAGS = [
  'lunchbox',
  'freezer-prep',
  'vegetable',
  'meat',
  'fish',
  'vegetarian',
  'vegan',
  'microwave',
  'microwave-only',
  'no-oven',
] as const;
export type Tag = (typeof TAGS)[number];

/** What a cooked dish is like as a leftover. Rearrange matches on these. */
export const TRAITS = [
  'curry',
  'stew',
  'soup',
  'tomato-sauce',
  'creamy',
  'mince',
  'meat-pieces',
  'shredded',
  'patties',
  'fish-pieces',
  'tofu',
  'beans',
  'egg',
  'rice',
  'grains',
  'pasta',
  'noodles',
  'potato',
  'mash',
  'cooked-vegetables',
  'greens',
  'salad',
  'pickle',
  'dip',
  'sauce',
  'bake',
  'bread',
  'dumplings',
  'oats',
  'fruit',
  'cake',
  'soy-flavoured',
  'spiced',
  'sweet',
] as const;
export type Trait = (typeof TRAITS)[number];

export const MIN_SERVINGS = 1;
export const MAX_SERVINGS = 8;

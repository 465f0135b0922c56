/**
 * The most days that a dish of each class may promise; null cannot be frozen. From USDA FSIS's
 * FoodKeeper, with UK advice for rice, and our own figures for uncooked dishes and vegetarian kits.
 */
export const KEEP_DAYS = {
  poultry: { fridge: 4, freezer: 60 },
  'poultry-in-sauce': { fridge: 4, freezer: 30 },
  meat: { fridge: 4, freezer: 60 },
  fish: { fridge: 3, freezer: 30 },
  stew: { fridge: 4, freezer: 60 },
  egg: { fridge: 3, freezer: 60 },
  'boiled-egg': { fridge: 4, freezer: null },
  mayonnaise: { fridge: 3, freezer: null },
  pasta: { fridge: 3, freezer: 30 },
  vegetables: { fridge: 4, freezer: 30 },
  other: { fridge: 4, freezer: 30 },
  uncooked: { fridge: 3, freezer: null },
  pickle: { fridge: 4, freezer: null },
  rice: { fridge: 1, freezer: 30 },
  'kit-vegetarian': { fridge: 1, freezer: 30 },
  'kit-meat': { fridge: 1, freezer: 90 },
  'kit-fish': { fridge: 1, freezer: 60 },
} as const;

export type SafetyClass = keyof typeof KEEP_DAYS;
export const SAFETY_CLASSES = Object.keys(KEEP_DAYS) as SafetyClass[];

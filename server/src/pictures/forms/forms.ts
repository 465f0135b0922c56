import type { Form } from '../vocabulary';
import { bake, pie } from './baked';
import { loaf, muffins, omelette, pancakes, squares, wedges } from './cakes';
import { type DrawForm } from './form';
import { fillets, skewers, slices } from './joints';
import { porridge, smooth, soup, stew } from './liquid';
import { mince, noodles, pasta, pieces, rice, salad } from './loose';
import { balls, eggs, patties, riceBalls, stuffed } from './portions';
import { dumplings, rolls, sandwiches, wraps } from './wrapped';

export const DRAW_FORM: Record<Form, DrawForm> = {
  pieces,
  stew,
  soup,
  smooth,
  mince,
  shredded: mince,
  salad,
  rice,
  noodles,
  pasta,
  patties,
  balls,
  fillets,
  slices,
  skewers,
  rolls,
  dumplings,
  stuffed,
  bake,
  pie,
  wedges,
  squares,
  loaf,
  muffins,
  pancakes,
  omelette,
  eggs,
  'rice-balls': riceBalls,
  wraps,
  sandwiches,
  porridge,
};

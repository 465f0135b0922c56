import { type Residue, RESIDUES } from '@meal-prep/core/catalog/vocabulary';
import { BOARD } from '@meal-prep/core/planner/kitchen';
import type { Use } from '../source/amounts';
import { FLESH, type Food, type Group } from '../source/foods';
import { type LinkedStep, vesselsIn } from './graph';
import { isEggInShell, type TracedStep } from './rawFood';

const PLAIN_GROUPS: Group[] = ['vegetable', 'fruit', 'herb', 'water'];
const SALT_PERCENT = 90;

function rawResidue({ raw, group }: Food): Residue {
  if (raw === 'poultry' || raw === 'egg' || group === 'poultry') return 'poultry';
  return raw === 'fish' || raw === 'shellfish' ? 'fish' : 'meat';
}

/** What a step leaves on its tools. */
export function residueOf(step: TracedStep, steps: TracedStep[]): Residue {
  const raw = step.raw.filter((use) => !step.done && !isEggInShell(use, steps));
  const worst = RESIDUES.findLast((residue) => raw.some((u) => rawResidue(u.food) === residue));
  if (worst) return worst;

  const isPlain = (use: Use): boolean =>
    PLAIN_GROUPS.includes(use.food.group) ||
    use.food.saltPercent >= SALT_PERCENT ||
    isEggInShell(use, steps);
  const addsOnlyPlain = ({ uses }: LinkedStep): boolean => uses.every(isPlain);
  if (![...step.ancestors].every(addsOnlyPlain)) return 'dish';
  if (addsOnlyPlain(step)) return 'plain';

  // Tofu, cheese or bread may be cut with the vegetables, and a sauce in the same step never meets
  // the board. That is plain so long as a later step in each of its vessels earns that a wash.
  const staysPlain =
    step.toolIds.includes(BOARD) &&
    !step.uses.some(({ food }) => FLESH.includes(food.group)) &&
    vesselsIn(step).every((id) => steps.slice(step.order).some((s) => s.toolIds.includes(id)));
  return staysPlain ? 'plain' : 'dish';
}

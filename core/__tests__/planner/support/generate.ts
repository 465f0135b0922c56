import {
  STEP_KINDS,
  RESIDUES,
  VESSELS,
  type Residue,
  type StepKind,
} from '@meal-prep/core/catalog/vocabulary';
import type { Kitchen, PlanRecipe, PlanStep } from '@meal-prep/core/planner/types';

/** Seeded dice. */
export function dice(seed: number) {
  let state = ((Math.imul(seed, 0x9e3779b1) >>> 1) % 2_147_483_646) + 1;
  const between = (low: number, high: number) => {
    state = (state * 48_271) % 2_147_483_647;
    return low + Math.floor((state / 2_147_483_647) * (high - low + 1));
  };
  return {
    between,
    chance: (percent: number) => between(1, 100) <= percent,
    pick: <T>(options: readonly T[]) => options[between(0, options.length - 1)],
  };
}
export type Dice = ReturnType<typeof dice>;

/** A dish of up to five parts, made side by side and then joined: 6 to 22 steps that keep rule 7. */
export function branchingRecipe(id: string, { between, chance, pick }: Dice): PlanRecipe {
  const steps: PlanStep[] = [];
  const add = (
    kind: StepKind,
    toolIds: string[],
    minutes: number,
    residue: Residue,
    dependsOn: number[],
    more = {}
  ) => steps.push({ order: steps.length + 1, kind, toolIds, minutes, residue, dependsOn, ...more });
  const cut = (residue: Residue) => add('prep', ['board'], between(2, 6), residue, []);
  const raw = pick(['fish', 'meat', 'poultry'] as const);

  const parts = [
    () => {
      const fill = add('prep', ['heatproof-bowl'], 1, 'plain', [cut('plain')]);
      const steam = add(
        'microwave',
        ['heatproof-bowl'],
        between(2, 8),
        'plain',
        [fill],
        chance(50) ? { maxStandMin: 3 } : {}
      );
      return add('assemble', ['heatproof-bowl'], between(1, 3), pick(['plain', 'dish']), [steam]);
    },
    () => {
      const boil = add('wait', ['pot'], between(5, 9), 'plain', [], { maxStandMin: 5 });
      const drop = add('stove', ['pot'], 1, 'plain', chance(50) ? [boil, cut('plain')] : [boil], {
        maxStandMin: 0,
      });
      const simmer = add('wait', ['pot'], between(6, 20), 'plain', [drop], {
        maxStandMin: between(1, 5),
      });
      return add('assemble', ['pot'], between(1, 3), pick(['plain', 'dish']), [simmer]);
    },
    () => {
      const residue = pick(['plain', raw]);
      const mix = add('prep', ['bowl'], between(1, 4), residue, [cut(residue)]);
      const stand = add('wait', ['bowl'], between(8, 25), residue, [mix]);
      return add('assemble', ['bowl'], between(1, 3), residue, [stand]);
    },
    () => {
      const brown = add('stove', ['pan'], between(3, 7), 'dish', [cut('plain'), cut(raw)], {
        maxStandMin: 0,
      });
      const cover = add(
        'wait',
        ['pan'],
        between(4, 15),
        'dish',
        [brown],
        chance(50) ? { maxStandMin: 4 } : {}
      );
      return add('stove', ['pan'], between(1, 4), 'dish', [cover]);
    },
    () => {
      const ovenC = pick([180, 200, 220]);
      const heat = add('oven', [], 10, 'plain', [], { ovenC, maxStandMin: 15 });
      const spread = add('prep', ['tray'], between(2, 5), raw, [cut(raw)]);
      const roast = add('oven', ['tray'], between(12, 35), 'dish', [heat, spread], { ovenC });
      return add('assemble', chance(40) ? ['tray', 'board'] : ['tray'], between(1, 4), 'dish', [
        roast,
      ]);
    },
  ];
  const skipped = between(0, parts.length - 1);
  const ends = parts
    .filter((_, index) => index !== skipped && (index === (skipped + 1) % 5 || chance(75)))
    .map((part) => part());
  const join = add('assemble', [], between(1, 4), 'dish', ends);
  add('assemble', [], 1, 'dish', [add('wait', [], between(2, 10), 'dish', [join])]);
  return { id, steps };
}

/** Any tools, residues, heats and standing limits on any acyclic graph, sensible or not. */
export function unrulyRecipe(
  id: string,
  { between, chance, pick }: Dice,
  maxSteps = 10
): PlanRecipe {
  const tools = ['board', 'board', 'board', ...VESSELS, 'bowl#2', 'pot#2'];
  const steps = Array.from({ length: between(1, maxSteps) }, (_, index): PlanStep => {
    const kind = pick(STEP_KINDS);
    const earlier = Array.from({ length: Math.min(index, between(0, 3)) }, () => between(1, index));
    return {
      order: index + 1,
      kind,
      toolIds: [...new Set(Array.from({ length: between(0, 2) }, () => pick(tools)))],
      minutes: between(1, kind === 'wait' || kind === 'oven' ? 30 : 8),
      dependsOn: [...new Set(earlier)],
      residue: chance(40) ? 'plain' : pick(RESIDUES),
      ...(kind === 'oven' && { ovenC: pick([180, 200]) }),
      ...(chance(20) && { maxStandMin: pick([0, 1, 5, 15]) }),
    };
  });
  return { id, steps };
}

export function anyKitchen({ between }: Dice, least = 1): Kitchen {
  return Object.fromEntries(VESSELS.map((vessel) => [vessel, between(least, 3)])) as Kitchen;
}

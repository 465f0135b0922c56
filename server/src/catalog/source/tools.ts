import type { Vessel } from '@meal-prep/core/catalog/vocabulary';
import { BOARD } from '@meal-prep/core/planner/kitchen';

/** The first match wins. */
const TOOL_NAMES: [RegExp, Vessel | typeof BOARD][] = [
  [/board$/, BOARD],
  [/(heat-?proof|microwave(-safe)?) (bowl|dish|jug)$/, 'heatproof-bowl'],
  [/(saucepan|pot|casserole)$/, 'pot'],
  [/(tray|tin|(baking|oven|ovenproof|pie|gratin) (dish|sheet)|(roasting|loaf) pan)$/, 'tray'],
  [/(pan|wok|skillet|griddle)$/, 'pan'],
  [/(bowl|jug)$/, 'bowl'],
];

/** The tool that a piece of cookware is: "second frying pan" is `pan#2`. */
export function toolIdOf(cookware: string): string | null {
  const name = cookware.toLowerCase();
  const tool = TOOL_NAMES.find(([pattern]) => pattern.test(name))?.[1];
  if (!tool) return null;
  const number = ['second', 'third', 'fourth'].findIndex((word) => name.startsWith(`${word} `)) + 2;
  return number > 1 && tool !== BOARD ? `${tool}#${number}` : tool;
}

import type { Trait } from '@meal-prep/core/catalog/vocabulary';
import sumBy from 'lodash/sumBy';
import type { Use } from '../source/amounts';
import type { Group } from '../source/foods';
import type { FrontMatter } from '../source/frontMatter';
import type { WrittenRecipe } from '../source/recipeFile';
import { linkSteps } from './graph';
import { type TracedStep, traceRawFood } from './rawFood';

/** A recipe with its steps linked and its food followed, which compiling and checking both ask. */
export class Dish {
  readonly head: FrontMatter;
  readonly steps: TracedStep[];
  readonly lastStep: TracedStep;
  readonly uses: Use[];
  /** Without water, most of which is drained or boiled away. */
  readonly grams: number;

  constructor({ head, steps }: WrittenRecipe) {
    this.head = head;
    this.steps = traceRawFood(linkSteps(steps));
    this.lastStep = this.steps[steps.length - 1];
    this.uses = steps.flatMap(({ uses }) => uses);
    this.grams = sumBy(this.uses, ({ food, grams }) => (food.group === 'water' ? 0 : grams));
  }

  has(...groups: Group[]): boolean {
    return this.uses.some(({ food }) => groups.includes(food.group));
  }

  hasTrait(...traits: Trait[]): boolean {
    return this.head.traits.some((trait) => traits.includes(trait));
  }

  /** The part of its weight that is in these groups. */
  shareOf(groups: Group[], uses = this.uses): number {
    return sumBy(uses, ({ food, grams }) => (groups.includes(food.group) ? grams : 0)) / this.grams;
  }
}

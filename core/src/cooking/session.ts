import * as z from 'zod/mini';
import { recipeSchema, type Recipe } from '../catalog/schema';
import { inWrittenOrder } from '../planner/steps';
import type { Kitchen, MergedStep, Plan } from '../planner/types';
import { profileFields } from '../records/profile';
import { STORAGE_METHODS } from '../records/storedDish';
import { defaultMethod } from '../storage/dishes';

export const MINUTE_MS = 60_000;

/** Every time in a session is in milliseconds since the epoch, so that it outlives the app. */
const time = z.number();

const dishSchema = z.object({
  /** The session's own copy, with each step's minutes set for the servings and the microwave. */
  recipe: recipeSchema,
  servings: z.int(),
  method: z.enum(STORAGE_METHODS),
  /** `out` until the cook says that it is in the fridge or freezer, or that it stood too long. */
  status: z.enum(['out', 'chilled', 'spoiled', 'dropped']),
});
export type Dish = z.infer<typeof dishSchema>;

const sessionStepSchema = z.object({
  recipeId: z.string(),
  stepOrder: z.int(),
  /** As last planned, in minutes from the session's start. */
  slotStartMin: z.number(),
  slotEndMin: z.number(),
  parallel: z.boolean(),
  /** From when the cook began it until they pressed Next. */
  taken: z.nullable(z.object({ startsAt: time, endsAt: time })),
  timer: z.nullable(z.object({ startsAt: time, endsAt: time, dismissed: z.boolean() })),
  /** What it made was sent to the fridge until it is needed. */
  inFridge: z.boolean(),
});
/** A step's place in the session, and what has happened to it. */
export type SessionStep = z.infer<typeof sessionStepSchema>;
export type Span = NonNullable<SessionStep['taken']>;

export const sessionSchema = z.object({
  id: z.string(),
  state: z.enum(['active', 'paused', 'finished']),
  startedAt: time,
  /** False when the dishes are cooked one after another. */
  merged: z.boolean(),
  kitchen: profileFields.shape.kitchen,
  dishes: z.array(dishSchema),
  /** The steps that were taken, in the order in which they were, then those that remain. */
  plan: z.array(sessionStepSchema),
  /** False when the order of the steps that remain is only a stopgap. */
  settled: z.boolean(),
  /** The step on screen. One past the last while the last timers run. */
  currentIndex: z.int(),
  /** When the cook reached the first step that remains, moved on by any pause since. */
  reachedAt: time,
  pausedAt: z.nullable(time),
});
export type CookSession = z.infer<typeof sessionSchema>;

export interface Portion {
  recipe: Recipe;
  servings: number;
}

/** What to cook and how. Its recipes' minutes are already set for their servings. */
export interface Menu {
  portions: Portion[];
  kitchen: Kitchen;
  plan: Plan;
}

export const untouched = (step: MergedStep): SessionStep => ({
  ...step,
  taken: null,
  timer: null,
  inFridge: false,
});

export function startSession(
  id: string,
  { portions, kitchen, plan }: Menu,
  now: number
): CookSession {
  return {
    id,
    state: 'active',
    startedAt: now,
    merged: !plan.inTurn,
    kitchen,
    dishes: portions.map(({ recipe, servings }) => ({
      recipe: plan.cyclicRecipeIds.includes(recipe.id)
        ? ({ ...recipe, ...inWrittenOrder(recipe) } as Recipe)
        : recipe,
      servings,
      method: defaultMethod(recipe),
      status: 'out',
    })),
    plan: plan.steps.map(untouched),
    settled: true,
    currentIndex: 0,
    reachedAt: now,
    pausedAt: null,
  };
}

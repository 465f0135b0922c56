import * as z from 'zod/mini';
import { instant } from '../records/fields';

export const entitlementSchema = z.object({
  premium: z.boolean(),
  premiumUntil: z.nullable(instant),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export const NO_ENTITLEMENT: Entitlement = { premium: false, premiumUntil: null };

export const FREE_RECIPE_LIMIT = 3;

const GRACE_MS = 7 * 24 * 60 * 60 * 1000;

/** What premium unlocks. */
export type Perk = 'more-recipes' | 'merged-sequence' | 'rearrange';

/**
 * The one gate for every perk, on the answer of the last check that succeeded. A check that finds
 * a lapse replaces that answer at once, so the grace only ever covers checks that failed.
 */
export const hasPremium = ({ premium, premiumUntil }: Entitlement, now: number): boolean =>
  premium && premiumUntil !== null && now <= Date.parse(premiumUntil) + GRACE_MS;

import moment from 'moment';
import type { Book, Feature, Recipe } from '../catalog/schema';
import { sortRecipes } from './filters';

/** Days are YYYY-MM-DD in the user's own time zone, so they compare as text. */
const DAY_FORMAT = 'YYYY-MM-DD';

export const localDay = (now: number): string => moment(now).format(DAY_FORMAT);

const yearOf = (day: string): number => Number(day.slice(0, 4));
const yearsLater = (day: string, years: number): string => `${yearOf(day) + years}${day.slice(4)}`;

/** The first day of the feature's run that includes today, if one does. */
function currentRunStart({ startsAt, endsAt, yearly }: Feature, today: string): string | undefined {
  const elapsed = yearOf(today) - yearOf(startsAt);
  // A run that spans New Year began last year.
  const shifts = yearly ? [elapsed, elapsed - 1, 0].filter((years) => years >= 0) : [0];
  // A run to the end of February takes in the leap day, so that weekly features leave no gap.
  const lastDay = yearly ? endsAt.replace(/-02-28$/, '-02-29') : endsAt;
  const shift = shifts.find(
    (years) => yearsLater(startsAt, years) <= today && today <= yearsLater(lastDay, years)
  );
  return shift === undefined ? undefined : yearsLater(startsAt, shift);
}

/** The one that began last comes first, so the carousel opens on something new each week. */
export function featuresShowing(features: Iterable<Feature>, today: string): Feature[] {
  return [...features]
    .flatMap((feature) => {
      const start = currentRunStart(feature, today);
      return start ? [{ feature, start }] : [];
    })
    .sort((a, b) => b.start.localeCompare(a.start) || a.feature.id.localeCompare(b.feature.id))
    .map(({ feature }) => feature);
}

export function booksReleased(books: Iterable<Book>, today: string): Book[] {
  return [...books]
    .filter((book) => book.releasedAt <= today)
    .sort((a, b) => b.releasedAt.localeCompare(a.releasedAt) || a.id.localeCompare(b.id));
}

/** Newest first. */
export function recipesPublished(recipes: Iterable<Recipe>, today: string): Recipe[] {
  const published = [...recipes].filter((recipe) => recipe.publishedAt <= today);
  return [...sortRecipes(published, 'newest')];
}

/** Of the published recipes, those of today and the six days before. */
export function newThisWeek(published: readonly Recipe[], today: string): Recipe[] {
  const weekAgo = moment(today, DAY_FORMAT).subtract(7, 'days').format(DAY_FORMAT);
  return published.filter((recipe) => recipe.publishedAt > weekAgo);
}

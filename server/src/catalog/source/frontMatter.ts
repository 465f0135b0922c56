import { DISH_KINDS, MAX_SERVINGS, MIN_SERVINGS, TRAITS } from '@meal-prep/core/catalog/vocabulary';
import * as z from 'zod';
import { CONTAINERS, FORMS } from '../../pictures/vocabulary';
import type { Report } from '../faults';
import { SAFETY_CLASSES } from '../safetyClasses';
import { color, day, flag, id, listOf, oneOf, parseFields, text, wholeNumber } from './fields';
import { tidyProse } from './prose';
import { parseYaml, type YamlSource } from './yaml';

const prose = text.transform(tidyProse);

const picture = text
  .transform((line): unknown => {
    const [form, container, ...hex] = line.split(/[\s,]+/);
    return { form, container, color: hex.length > 0 ? hex.join().replace(/^#?/, '#') : null };
  })
  .pipe(z.object({ form: oneOf(FORMS), container: oneOf(CONTAINERS), color: color.nullable() }));

const frontMatterSchema = z.strictObject({
  title: text.max(80, 'keep it to 80 characters'),
  author: text.optional(),
  source: text.optional(),
  servings: wholeNumber(MIN_SERVINGS, MAX_SERVINGS),
  kind: oneOf(DISH_KINDS),
  categories: listOf(id),
  traits: listOf(oneOf(TRAITS)),
  lunchbox: flag,
  kit: flag,
  safety: listOf(oneOf(SAFETY_CLASSES)),
  fridge: wholeNumber(1, 365),
  freezer: z.union(
    [z.literal(['no', 'No', 'false']).transform(() => null), wholeNumber(1, 365)],
    'write a number of days, or no'
  ),
  picture,
  reheat: prose,
  tip: prose,
  published: day,
});

export type FrontMatter = z.infer<typeof frontMatterSchema> & Pick<YamlSource, 'lineOf'>;

/** `yaml` starts at the file's first line, so that its lines are the file's. */
export function parseFrontMatter(yaml: string, report: Report): FrontMatter | null {
  const mended = yaml
    // YAML would drop a colour written with its # as a comment.
    .replace(/^(picture:.*) #([0-9a-f]{3,8})\b/im, '$1 $2')
    .replace(/^(\w+: +)[“‘](.*)[”’] *$/gm, (_line, key, words) => key + JSON.stringify(words));
  const source = parseYaml(mended, report);
  if (!source) return null;
  const fields = parseFields(frontMatterSchema, source.value, (path, reason) =>
    report(source.lineOf(...path), reason)
  );
  return fields && { ...fields, lineOf: source.lineOf };
}

import type { Report } from '../faults';
import type { FoodTable } from './foods';
import { type FrontMatter, parseFrontMatter } from './frontMatter';
import { parseStep, type WrittenStep } from './step';

export interface WrittenRecipe {
  head: FrontMatter;
  steps: WrittenStep[];
}

const MAX_STEPS = 20;

// The Cooklang parser keeps neither lines nor comments, so it is given one paragraph at a time.
function splitParagraphs(lines: string[], from: number): { line: number; paragraph: string }[] {
  const paragraphs: { line: number; paragraph: string }[] = [];
  let open = false;
  for (let index = from; index < lines.length; index++) {
    const words = lines[index].replace(/--.*/, '').trim();
    if (!lines[index].trim()) open = false;
    if (!words) continue;
    if (open && !/^\[-\s*\d/.test(words)) paragraphs.at(-1)!.paragraph += ` ${words}`;
    else paragraphs.push({ line: index + 1, paragraph: words });
    open = true;
  }
  return paragraphs;
}

/** A recipe file's contents, or null once every fault in its spelling is reported. */
export function parseRecipeFile(
  text: string,
  table: FoodTable,
  report: Report
): WrittenRecipe | null {
  const lines = text.split('\n');
  const isFence = (line: string): boolean => line.trim() === '---';
  const opening = lines.findIndex((line) => line.trim());
  const closing = lines.findIndex((line, index) => index > opening && isFence(line));
  if (closing < 0 || !isFence(lines[opening])) {
    report(1, 'Start the file with its front matter, between two lines of ---.');
    return null;
  }
  const head = parseFrontMatter(lines.slice(0, closing).with(opening, '').join('\n'), report);
  const paragraphs = splitParagraphs(lines, closing + 1);
  if (paragraphs.length < 2 || paragraphs.length > MAX_STEPS) {
    report(closing + 1, `Write 2 to ${MAX_STEPS} steps, with a blank line between them.`);
    return null;
  }
  let sound = true;
  const steps = paragraphs.flatMap(
    (paragraph, index) =>
      parseStep({ ...paragraph, order: index + 1 }, table, (reason) => {
        sound = false;
        report(paragraph.line, reason);
      }) ?? []
  );
  return head && sound ? { head, steps } : null;
}

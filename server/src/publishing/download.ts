import { createHash } from 'node:crypto';
import { CATALOG_KINDS, type CatalogPage } from '@meal-prep/core/catalog/schema';
import chunk from 'lodash/chunk';
import partition from 'lodash/partition';
import { CompressedBody } from '../http/compressedBody';
import { openingRecipeIds } from './opening';
import { isServed, type CatalogView, type EntryRow } from './published';

/** Large pages compress far better. This many are about 2 MB, which a phone parses without a stall. */
const RECIPES_PER_PAGE = 550;
const KEPT_DOWNLOADS = 8;

/** All that a phone holds: a revision, and the releases up to a day. */
const POSITION = /^([0-9a-f]+)_(0|\d{4}-\d\d-\d\d)$/;

interface Position {
  revision: number;
  releasedTo: string;
}

/** The pages that take a phone from one position to the present one. */
interface Download {
  /** Differs whenever the pages do, so that a phone resumes only the very same download. */
  id: string;
  pages: CompressedBody[];
  /** The first page, for a phone whose cursor could not be used. */
  restart: CompressedBody;
}

function changesSince(view: CatalogView, since: Position | undefined): EntryRow[] {
  return view.snapshot.rows.filter((row) => {
    if (row.kind === 'rearrangements') return false;
    if (!since) return isServed(row, view.today);
    if (row.revision > since.revision) return row.first_day <= view.today;
    return row.release_day > since.releasedTo && isServed(row, view.today);
  });
}

function paginate(view: CatalogView, rows: EntryRow[], whole: boolean): EntryRow[][] {
  const [recipes, others] = partition(
    rows,
    (row) => row.kind === 'recipes' && isServed(row, view.today)
  );
  const opening = whole ? openingRecipeIds(view) : new Set<string>();
  const [first, later] = partition(recipes, ({ id }) => opening.has(id));
  const pageCount = Math.ceil(later.length / RECIPES_PER_PAGE);
  const pages = chunk(later, Math.ceil(later.length / pageCount));
  if (whole && recipes.length > 2 * first.length) return [[...others, ...first], ...pages];
  return [[...others, ...first, ...(pages[0] ?? [])], ...pages.slice(1)];
}

function serialise(
  rows: EntryRow[],
  today: string,
  progress: Pick<CatalogPage, 'cursor' | 'more' | 'restarted'>
): string {
  const [served, gone] = partition(rows, (row): boolean => isServed(row, today));
  const lists = CATALOG_KINDS.map((kind) => {
    const bodies = served.filter((row) => row.kind === kind).map(({ body }) => body);
    return `"${kind}":[${bodies.join()}]`;
  });
  const rest = JSON.stringify({ deleted: gone.map(({ kind, id }) => ({ kind, id })), ...progress });
  return `{${lists.join()},${rest.slice(1)}`;
}

/**
 * Answers GET /catalog for one view. After a last page the cursor is a position; before it, it is
 * `target.download.page.start`, where the start is empty for a download of everything.
 */
export class CatalogDownloads {
  private readonly target: string;
  private readonly kept = new Map<string, Download>();

  constructor(private readonly view: CatalogView) {
    this.target = `${view.snapshot.mark}_${view.releasedTo}`;
  }

  page(cursor: string | undefined): CompressedBody {
    if (!cursor) return this.download('').pages[0];
    const [target, id, page, start = target] = cursor.split('.');
    const known = this.position(target) && (start === '' || this.position(start));
    if (!known) return this.download('').restart;

    const download = this.download(start);
    const resumed = id === download.id ? download.pages[Number(page)] : undefined;
    // A download of everything names no removals, so beginning it again is a restart.
    return resumed ?? (start === '' ? download.restart : download.pages[0]);
  }

  private position(text: string): Position | undefined {
    const [, mark, releasedTo] = POSITION.exec(text) ?? [];
    const revision = this.view.snapshot.revisionsByMark.get(mark);
    return revision === undefined ? undefined : { revision, releasedTo };
  }

  private download(start: string): Download {
    const download = this.kept.get(start) ?? this.plan(start);
    this.kept.delete(start);
    this.kept.set(start, download);
    if (this.kept.size > KEPT_DOWNLOADS) {
      const [leastUsed] = [...this.kept.keys()].filter((key) => key !== '');
      this.kept.delete(leastUsed);
    }
    return download;
  }

  private plan(start: string): Download {
    const { view, target } = this;
    const whole = start === '';
    const pages = paginate(view, changesSince(view, this.position(start)), whole);
    const id = createHash('sha256')
      .update(JSON.stringify([target, pages.map((rows) => rows.map((row) => row.id))]))
      .digest('hex')
      .slice(0, 12);
    const body = (index: number, restarted: boolean): CompressedBody => {
      const more = index + 1 < pages.length;
      const cursor = more ? [target, id, index + 1, start].join('.') : target;
      const text = (): string => serialise(pages[index], view.today, { cursor, more, restarted });
      return new CompressedBody(text, whole ? 'small' : 'quick');
    };
    return { id, pages: pages.map((_, index) => body(index, false)), restart: body(0, true) };
  }
}

import { isNode, LineCounter, parseDocument } from 'yaml';
import type { Report } from '../faults';

export interface YamlSource {
  value: unknown;
  /** The line of the value at a path, or of the nearest one above it. */
  lineOf: (...path: PropertyKey[]) => number;
}

/** Every scalar is read as text, so that a title such as 1984 or No stays as written. */
export function parseYaml(text: string, report: Report): YamlSource | null {
  const lineCounter = new LineCounter();
  const document = parseDocument(text, { schema: 'failsafe', lineCounter, prettyErrors: false });
  const [error] = document.errors;
  if (error) {
    const hint =
      error.code === 'BLOCK_AS_IMPLICIT_KEY' ? ' Put text that holds a colon in "quotes".' : '';
    report(lineCounter.linePos(error.pos[0]).line, `This is not YAML: ${error.message}.${hint}`);
    return null;
  }
  const lineOf = (...path: PropertyKey[]): number => {
    const node = document.getIn(path, true);
    if (isNode(node) && node.range) return lineCounter.linePos(node.range[0]).line;
    return path.length > 0 ? lineOf(...path.slice(0, -1)) : 1;
  };
  try {
    return { value: document.toJS(), lineOf };
  } catch (aliasError) {
    report(1, `This is not YAML: ${(aliasError as Error).message}.`);
    return null;
  }
}

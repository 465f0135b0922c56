import { AT_HOME, type Section } from '@meal-prep/core/shopping/sections';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useShoppingList } from '@/stores/shoppingList';
import { sectionProgress } from './useShoppingList';

/** Long enough for the thumb to have left the list, so that no row moves under it. */
const QUIET_MS = 3000;

/** By section. An opened one stays open, and one that folded by itself opens if more is needed. */
type Folds = Partial<Record<string, 'folded' | 'opened' | 'finished'>>;

const FIRST_FOLDS: Folds = { [AT_HOME]: 'folded' };

interface Folding {
  isFolded: (key: string) => boolean;
  setFolded: (key: string, folded: boolean) => void;
  /** After a check: fold what is finished, once the list has been left alone. */
  foldWhenQuiet: () => void;
  /** After any other touch or scroll. */
  postpone: () => void;
}

function isFinished(section: Section | undefined): boolean {
  if (!section) return false;
  const { bought, total } = sectionProgress(section, useShoppingList.getState().lines);
  return total > 0 && bought === total;
}

export function useFolding(sections: Section[]): Folding {
  const [folds, setFolds] = useState(FIRST_FOLDS);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const shown = useRef(sections);

  const cancel = useCallback(() => {
    clearTimeout(timer.current);
    timer.current = undefined;
  }, []);

  useEffect(() => cancel, [cancel]);

  useEffect(() => {
    shown.current = sections;
    const reopen = (): void =>
      setFolds((now) => {
        const entries = Object.entries(now);
        const kept = entries.filter(
          ([key, fold]) =>
            fold !== 'finished' || isFinished(sections.find((each) => each.key === key))
        );
        return kept.length === entries.length ? now : Object.fromEntries(kept);
      });
    reopen();
    return useShoppingList.subscribe((list, before) => {
      if (list.edition === before.edition) return reopen();
      cancel();
      setFolds(FIRST_FOLDS);
    });
  }, [sections, cancel]);

  const foldWhenQuiet = useCallback(() => {
    cancel();
    timer.current = setTimeout(() => {
      cancel();
      const finished = shown.current.filter(isFinished).map(({ key }) => [key, 'finished']);
      if (finished.length > 0) setFolds((now) => ({ ...Object.fromEntries(finished), ...now }));
    }, QUIET_MS);
  }, [cancel]);

  return {
    isFolded: useCallback((key) => (folds[key] ?? 'opened') !== 'opened', [folds]),
    setFolded: useCallback(
      (key, folded) => setFolds((now) => ({ ...now, [key]: folded ? 'folded' : 'opened' })),
      []
    ),
    foldWhenQuiet,
    postpone: useCallback(() => {
      if (timer.current !== undefined) foldWhenQuiet();
    }, [foldWhenQuiet]),
  };
}

import { runInSlices } from '../slices';

/** Like `items.map(work)`, but between frames. */
export function mapInSlices<T, R>(items: readonly T[], work: (item: T) => R): Promise<R[]> {
  return new Promise((resolve, reject) => {
    function* mapAll(): Generator<unknown, void> {
      const results: R[] = [];
      try {
        for (const item of items) yield results.push(work(item));
        resolve(results);
      } catch (error) {
        reject(error);
      }
    }
    runInSlices(mapAll(), () => undefined);
  });
}

/** Runs sliced work to its end in one go. */
export function finish<Result>(work: Generator<unknown, Result>): Result {
  for (;;) {
    const slice = work.next();
    if (slice.done) return slice.value;
  }
}

/** Half a frame, which leaves the screen the other half. */
const TURN_MS = 8;

/** Works through a generator between frames. Returns the way to stop, after which it can be taken up again. */
export function runInSlices<Step, Result>(
  work: Iterator<Step, Result>,
  onTurn: (latest: IteratorResult<Step, Result>) => void
): () => void {
  function turn(): void {
    const until = Date.now() + TURN_MS;
    let latest = work.next();
    while (!latest.done && Date.now() < until) latest = work.next();
    if (!latest.done) timeout = setTimeout(turn, 0);
    onTurn(latest);
  }
  let timeout = setTimeout(turn, 0);
  return () => clearTimeout(timeout);
}

/** Keeps an edge swipe from the browser, which would go back too and so skip a screen. */
export function holdBrowserSwipe(edgeWidth: number): () => void {
  let start: Touch | undefined;
  const begin = (event: TouchEvent): void => void (start = event.touches[0]);

  function move(event: TouchEvent): void {
    if (!start || start.clientX >= edgeWidth || !event.cancelable) return;
    const { clientX, clientY } = event.touches[0];
    if (clientX - start.clientX > Math.abs(clientY - start.clientY)) event.preventDefault();
  }

  const listening = new AbortController();
  document.addEventListener('touchstart', begin, { signal: listening.signal });
  document.addEventListener('touchmove', move, { signal: listening.signal, passive: false });
  return () => listening.abort();
}

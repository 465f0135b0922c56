/** Only a browser has a swipe of its own to hold back. */
export const holdBrowserSwipe: (edgeWidth: number) => (() => void) | undefined = () => undefined;

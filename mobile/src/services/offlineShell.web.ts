/** Browsers offer service workers only on HTTPS and localhost, and the dev server has none. */
export function keepShellOffline(): void {
  if (!__DEV__) navigator.serviceWorker?.register('/service-worker.js').catch(console.warn);
}

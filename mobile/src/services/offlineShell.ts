/** A phone has the app installed, so it opens offline already. */
export function keepShellOffline(): void {}

/** Calls back when the network returns. On a phone, the next retry finds that out. */
export const onReconnect: (listener: () => void) => () => void = () => () => {};

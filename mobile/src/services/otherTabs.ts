/** Calls back when another browser tab stores a value. Returns the way to stop. A phone has no tabs. */
export const onOtherTabWrite: (listener: (key: string, text: string) => void) => () => void =
  () => () => {};

/** On the web, AsyncStorage is localStorage under the same keys. */
export function onOtherTabWrite(listener: (key: string, text: string) => void): () => void {
  const heard = ({ key, newValue }: StorageEvent): void => {
    if (key !== null && newValue !== null) listener(key, newValue);
  };
  window.addEventListener('storage', heard);
  return () => window.removeEventListener('storage', heard);
}

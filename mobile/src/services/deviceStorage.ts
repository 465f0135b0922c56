import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from 'zod/mini';
import { onOtherTabWrite } from './otherTabs';

/** Every stored value is `{format, value}`. Raise this only with a migration. */
const FORMAT = 1;

const envelope = z.object({ format: z.literal(FORMAT), value: z.unknown() });

/** The values under one key prefix, read once and then written through. */
export interface Shelf {
  names(): string[];
  /** A value that does not parse is copied aside, so that a later write destroys nothing. */
  read<T>(name: string, schema: z.ZodMiniType<T>): T | undefined;
  /** Rejects if storing fails. Those values then go along with the next write. */
  write(values: [name: string, value: unknown][]): Promise<void>;
  /** Deletes everything, values kept aside included. Later writes to this shelf are ignored. */
  erase(): Promise<void>;
  /** Calls back with each name that another browser tab writes, once `read` gives its new value. */
  watch(listener: (name: string) => void): void;
  stopWatching(): void;
}

const keysUnder = async (prefix: string): Promise<string[]> =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));

export async function openShelf(shelfName: string): Promise<Shelf> {
  const prefix = `${shelfName}/`;
  const stored = await AsyncStorage.multiGet(await keysUnder(prefix));
  const texts = new Map(stored.map(([key, text]) => [key.slice(prefix.length), text ?? '']));
  const unsaved = new Map<string, string>();
  const watchers: (() => void)[] = [];
  let erased = false;
  let lastTurn: Promise<unknown> = Promise.resolve();

  function inTurn(work: () => Promise<void>): Promise<void> {
    const turn = lastTurn.then(work);
    lastTurn = turn.catch(() => undefined);
    return turn;
  }

  async function flush(): Promise<void> {
    const batch = [...unsaved];
    if (batch.length === 0) return;
    await AsyncStorage.multiSet(batch.map(([name, text]) => [prefix + name, text]));
    for (const [name, text] of batch) if (unsaved.get(name) === text) unsaved.delete(name);
  }

  return {
    names: () => [...texts.keys()],

    read(name, schema) {
      const text = texts.get(name);
      if (text === undefined) return undefined;
      try {
        return schema.parse(envelope.parse(JSON.parse(text)).value);
      } catch {
        if (![...texts].some(([other, copy]) => other !== name && copy === text))
          unsaved.set(`unreadable/${Date.now()}/${name}`, text);
        return undefined;
      }
    },

    write(values) {
      if (erased) return Promise.resolve();
      for (const [name, value] of values) {
        const text = JSON.stringify({ format: FORMAT, value });
        texts.set(name, text);
        unsaved.set(name, text);
      }
      return inTurn(flush);
    },

    watch(listener) {
      const stop = onOtherTabWrite((key, text) => {
        if (!key.startsWith(prefix)) return;
        texts.set(key.slice(prefix.length), text);
        listener(key.slice(prefix.length));
      });
      watchers.push(stop);
    },

    stopWatching: () => watchers.splice(0).forEach((stop) => stop()),

    erase() {
      erased = true;
      texts.clear();
      unsaved.clear();
      return inTurn(async () => AsyncStorage.multiRemove(await keysUnder(prefix)));
    },
  };
}

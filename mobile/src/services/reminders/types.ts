export type Permission = 'granted' | 'denied' | 'undetermined';

/** Use-by reminders and cooking timers are set apart, so that either can be silenced alone. */
export type Channel = 'use-by' | 'timers';

export interface Message {
  channel: Channel;
  title: string;
  body: string;
}

/** Local notifications. Their ids belong to this phone and are never synced. */
export interface Reminders {
  /** Resolves to `reminderId` of its arguments. */
  schedule(dishId: string, date: Date, message: Message): Promise<string>;
  cancel(ids: string[]): Promise<void>;
  permission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  scheduledIds(): Promise<string[]>;
  /** Calls back when a notification is tapped, the one that launched the app included. */
  onOpened(listener: (channel: Channel) => void): () => void;
  /** Null in a browser, whose settings no page can open. */
  openSettings: (() => void) | null;
}

/** Holds all that the user would see, so that comparing ids finds every change. */
export const reminderId = (dishId: string, date: Date, { channel, title, body }: Message): string =>
  [channel, dishId, date.getTime(), title, body].join('|');

export const channelOf = (id: string): Channel => id.split('|')[0] as Channel;

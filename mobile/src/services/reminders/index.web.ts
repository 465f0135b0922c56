import { channelOf, reminderId, type Message, type Permission, type Reminders } from './types';

/** A longer delay overflows `setTimeout`, and none runs while the computer sleeps. */
const LONGEST_WAIT_MS = 60_000;

const timeouts = new Map<string, ReturnType<typeof setTimeout>>();

/** Android's browsers show notifications only through a service worker, which needs HTTPS. */
const isSupported = (): boolean => 'Notification' in window && 'serviceWorker' in navigator;

async function permission(): Promise<Permission> {
  if (!isSupported()) return 'denied';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

async function show(id: string, { title, body }: Message): Promise<void> {
  if ((await permission()) !== 'granted') return;
  const worker = await navigator.serviceWorker.ready;
  await worker.showNotification(title, { body, tag: id, icon: '/icon.png' });
}

function showAt(id: string, date: Date, message: Message): void {
  const wait = date.getTime() - Date.now();
  if (wait > 0) {
    timeouts.set(
      id,
      setTimeout(() => showAt(id, date, message), Math.min(wait, LONGEST_WAIT_MS))
    );
  } else {
    timeouts.delete(id);
    void show(id, message);
  }
}

/** These arrive while the page is open. */
export const reminders: Reminders = {
  async schedule(dishId, date, message) {
    const id = reminderId(dishId, date, message);
    showAt(id, date, message);
    return id;
  },

  async cancel(ids) {
    for (const id of ids) {
      clearTimeout(timeouts.get(id));
      timeouts.delete(id);
    }
  },

  permission,

  async requestPermission() {
    if (isSupported()) await Notification.requestPermission();
    return permission();
  },

  scheduledIds: async () => [...timeouts.keys()],

  onOpened(listener) {
    if (!isSupported()) return () => undefined;
    const open = ({ data }: MessageEvent<string>): void => listener(channelOf(data));
    navigator.serviceWorker.addEventListener('message', open);
    return () => navigator.serviceWorker.removeEventListener('message', open);
  },

  openSettings: null,
};

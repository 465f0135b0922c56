/** An in-memory stand-in for expo-notifications, and for the user who answers its question. */
export const phone = {
  permission: 'undetermined',
  answer: 'granted',
  timesAsked: 0,
  scheduled: new Map(),
  listeners: new Set<(response) => void>(),

  reset() {
    Object.assign(phone, { permission: 'undetermined', answer: 'granted', timesAsked: 0 });
    phone.scheduled.clear();
  },

  /** What will arrive on a channel, earliest first. */
  pending: (channel) =>
    [...phone.scheduled.values()]
      .filter(({ trigger }) => trigger.channelId === channel)
      .map(({ identifier, content, trigger }) => ({ identifier, ...content, at: trigger.date }))
      .sort((a, b) => a.at - b.at),

  tap(identifier) {
    for (const listener of phone.listeners) listener({ notification: { request: { identifier } } });
  },
};

export const AndroidImportance = { DEFAULT: 5, HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };
export const setNotificationHandler = () => {};
export const setNotificationChannelAsync = async () => null;
export const getLastNotificationResponse = () => null;
export const clearLastNotificationResponse = () => {};
export const getPermissionsAsync = async () => ({ status: phone.permission });
export const getAllScheduledNotificationsAsync = async () => [...phone.scheduled.values()];
export const cancelScheduledNotificationAsync = async (id) => void phone.scheduled.delete(id);

export async function requestPermissionsAsync() {
  phone.timesAsked += 1;
  if (phone.permission === 'undetermined') phone.permission = phone.answer;
  return getPermissionsAsync();
}

export async function scheduleNotificationAsync(request) {
  phone.scheduled.set(request.identifier, request);
  return request.identifier;
}

export function addNotificationResponseReceivedListener(listener) {
  phone.listeners.add(listener);
  return { remove: () => phone.listeners.delete(listener) };
}

import { wantedReminders } from '@meal-prep/core/storage/reminders';
import { onForeground } from '@/services/foreground';
import { keepShellOffline } from '@/services/offlineShell';
import { fetchPicturesAhead } from './catalogPictures';
import { followOpenedNotices, renewNotices, setNotices } from './notices';
import { useOwner } from './owner';
import { askBilling } from './premium';
import { profileOf } from './profile';
import { useRecords } from './records';
import { startSync } from './sync';
import { watchSession } from './sessionWatch';

function scheduleReminders(): void {
  const dishes = useRecords.getState()['stored-dishes'].values();
  void setNotices('use-by', wantedReminders(dishes, profileOf().notifyHour, Date.now()));
}

const followDishes = (): (() => void) =>
  useRecords.subscribe((now, before) => {
    const changed =
      now['stored-dishes'] !== before['stored-dishes'] ||
      profileOf(now).notifyHour !== profileOf(before).notifyHour;
    if (changed) scheduleReminders();
  });

function catchUp(): void {
  scheduleReminders();
  void renewNotices();
  void askBilling('getEntitlement');
}

/** Starts what goes on behind the screens, once the user's data is open. Returns the way to stop. */
export function startBackgroundWork(): () => void {
  keepShellOffline();
  catchUp();
  const stops = [
    startSync(),
    fetchPicturesAhead(),
    followDishes(),
    watchSession(),
    followOpenedNotices(),
    onForeground(catchUp),
    useOwner.subscribe(() => void askBilling('getEntitlement')),
  ];
  return () => stops.forEach((stop) => stop());
}

import type { Notice } from '@meal-prep/core/storage/reminders';
import { router } from 'expo-router';
import { create } from 'zustand';
import { reminders } from '@/services/reminders';
import { channelOf, reminderId, type Channel, type Permission } from '@/services/reminders/types';
import { showToast } from './toast';

const DESTINATIONS = { 'use-by': '/storage', timers: '/cook' } as const;

export const useNoticePermission = create<{ permission: Permission }>(() => ({
  permission: 'undetermined',
}));

export const openNoticeSettings = reminders.openSettings;

const wanted = new Map<Channel, Notice[]>();
let lastTurn: Promise<void> = Promise.resolve();
let asked = false;

async function reconcile(channel: Channel): Promise<void> {
  const permission = await reminders.permission();
  useNoticePermission.setState({ permission });
  const scheduled = new Set(
    (await reminders.scheduledIds()).filter((id) => channelOf(id) === channel)
  );
  const notices = (wanted.get(channel) ?? []).map(({ subjectId, at, title, body }) => {
    const call = [subjectId, new Date(at), { channel, title, body }] as const;
    return { id: reminderId(...call), at, call };
  });
  await reminders.cancel(
    [...scheduled].filter((id) => !notices.some((notice) => notice.id === id))
  );
  if (permission !== 'granted') return;
  for (const { id, at, call } of notices)
    if (!scheduled.has(id) && at > Date.now()) await reminders.schedule(...call);
}

/** Makes a channel's scheduled notifications equal these. Times that have passed are skipped. */
export function setNotices(channel: Channel, notices: Notice[]): Promise<void> {
  wanted.set(channel, notices);
  lastTurn = lastTurn
    .then(() => reconcile(channel))
    .catch(() => showToast('A reminder could not be set.', { failure: true }));
  return lastTurn;
}

/** For when the permission may have changed. */
export async function renewNotices(): Promise<void> {
  await Promise.all([...wanted].map(([channel, notices]) => setNotices(channel, notices)));
}

/**
 * Asks once a launch, unless the user asks for the question again. Android reports "denied"
 * before it has ever asked, so that is no reason not to ask.
 */
export async function askToNotify({ again = false } = {}): Promise<void> {
  if ((asked && !again) || (await reminders.permission()) === 'granted') return;
  asked = true;
  await reminders.requestPermission();
  await renewNotices();
}

export const followOpenedNotices = (): (() => void) =>
  reminders.onOpened((channel) => router.navigate(DESTINATIONS[channel]));

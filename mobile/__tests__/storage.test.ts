import { act, screen, waitFor } from 'expo-router/testing-library';
import moment from 'moment';
import { saveProfile } from '@/stores/profile';
import { launchApp, launchAsGuest, openTab, press, setClock, setUpServer } from './support/app';
import { phone } from './support/notifications';

const server = setUpServer();

const reminderTimes = () =>
  phone.pending('use-by').map(({ at }) => moment(at).format('D MMM HH:mm'));

/** Keeps 3 days in the fridge and 30 in the freezer. */
async function storeTeriyaki() {
  setClock('2027-01-10T12:00');
  await launchAsGuest();
  await launchApp('/recipe/teriyaki-chicken-and-broccoli');
  await press('Cook this now');
  while (!screen.queryByText('Cool, pack and store')) {
    await press(/^(Next|Finish)$/);
    if (screen.queryByText('Is it ready early?')) await press('It is ready');
  }
  await press('Finish');
  await screen.findByText(/Use by Wed 13 Jan, 23:59/);
}

test('acceptance 7 and 8: a stored dish has two reminders until it is eaten', async () => {
  await storeTeriyaki();
  await waitFor(() => expect(reminderTimes()).toEqual(['12 Jan 09:00', '13 Jan 09:00']));
  expect(phone.pending('use-by')[0].title).toContain('Teriyaki chicken and broccoli');

  await openTab('Account');
  await press('Notification time');
  await press('18:00', 'radio');
  await waitFor(() => expect(reminderTimes()).toEqual(['12 Jan 18:00', '13 Jan 18:00']));

  await act(async () => phone.tap(phone.pending('use-by')[0].identifier));
  await press('Mark eaten');
  await screen.findByText('Cooked dishes appear here');
  await waitFor(() => expect(reminderTimes()).toEqual([]));
  await press('Undo');
  await waitFor(() => expect(reminderTimes()).toHaveLength(2));
});

test('acceptance 9: with permission denied, Storage has the banner and the dish', async () => {
  phone.answer = 'denied';
  phone.permission = 'denied';
  await storeTeriyaki();
  await screen.findByRole('button', { name: 'Open settings' });
  expect(reminderTimes()).toEqual([]);
});

test('acceptance 11: freezing counts from the day it was cooked', async () => {
  phone.permission = 'granted';
  await storeTeriyaki();
  setClock('2027-01-11T12:00');
  await press('Change method');
  await press('Move to freezer');
  await screen.findByText(/Use by Tue 9 Feb, 23:59/);
  await waitFor(() => expect(reminderTimes()).toEqual(['8 Feb 09:00', '9 Feb 09:00']));
});

test('an expired dish cannot be frozen or rearranged', async () => {
  await storeTeriyaki();
  setClock('2027-01-15T12:00');
  await launchApp('/storage');
  await screen.findByText('Expired');
  expect(screen.queryByRole('button', { name: 'Rearrange' })).toBeNull();
  await press('Change method');
  await screen.findByText(/will not make it safe/);
  expect(screen.queryByRole('button', { name: 'Move to freezer' })).toBeNull();
});

test('Rearrange needs premium, leaves out avoided foods, and saves to Account', async () => {
  await storeTeriyaki();
  await act(() => saveProfile({ avoidedAllergens: ['egg'] }));
  await press('Rearrange');
  await press('Subscribe');
  await press('Save recipe');
  expect(screen.queryByText('Folded omelette')).toBeNull();
  await launchApp('/account');
  await press('Quick tomato stew');
  await screen.findByText('Simmer the tomatoes until thick.');
  await press('Delete recipe');
  await waitFor(() => expect(screen.queryByText('Saved recipes')).toBeNull());
});

test('acceptance 10: offline, Rearrange needs a connection before any premium prompt', async () => {
  await storeTeriyaki();
  await server().pause();
  try {
    await press('Rearrange');
    await screen.findByText('Needs connection');
    expect(screen.queryByText('Go Premium')).toBeNull();
  } finally {
    await server().restart();
  }
});

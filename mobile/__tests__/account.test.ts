import AsyncStorage from '@react-native-async-storage/async-storage';
import { AxiosError } from 'axios';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { api } from '@/services/api';
import { isPremium } from '@/stores/premium';
import { saveChanges, useRecords } from '@/stores/records';
import { sessionUnderWay, setSession } from '@/stores/session';
import { syncNow } from '@/stores/sync';
import { launchApp, launchAsGuest, openTab, press, setUpServer } from './support/app';
import { phone } from './support/notifications';

setUpServer({ env: { RATE_LIMIT: '0', SIGN_IN_RATE_LIMIT: '0' } });

/** Answers in the server's place whenever it gives an answer. */
let standIn;
beforeEach(() => void (standIn = undefined));
api.interceptors.request.use((config) => {
  const answer = standIn?.(config);
  return answer ? { ...config, adapter: () => answer } : config;
});
const refuseWith = (status) => (config) =>
  config.headers.Authorization &&
  Promise.resolve({ status, config, headers: {}, data: { statusCode: status, message: 'No.' } });

let users = 0;
const newEmail = () => `cook${users++}@example.com`;

async function submit(action, email, password = 'correct horse') {
  fireEvent.changeText(await screen.findByLabelText('Email'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  await press(action);
}

async function enter(action, email) {
  if (action === 'Create account') await press('New here? Create an account');
  await submit(action, email);
  await openTab('Account');
  await screen.findByText('Everything is synced');
}

async function launchSignedUp(email = newEmail()) {
  await launchApp();
  await enter('Create account', email);
  return email;
}

const save = (collection, id, set) => act(() => saveChanges([{ collection, id, set }]));
const addItem = (name) => save('shopping-items', name, { name, manual: true });
const itemNames = () => [...useRecords.getState()['shopping-items'].keys()];
const storedKeys = async (part) =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.includes(part));

async function startCooking() {
  await launchApp('/recipe/ginger-pork');
  await press('Cook this now');
  await screen.findByRole('button', { name: 'Next' });
}

test('a refused sign-in says why', async () => {
  await launchApp();
  await submit('Sign in', 'cook');
  await screen.findByText('Enter an email address like name@example.com');
  await submit('Sign in', newEmail());
  await screen.findByText('The email address or password is wrong.');
  standIn = () => Promise.reject(new AxiosError('Network Error'));
  await press('Sign in');
  await screen.findByText(/could not be reached/);
});

test("a guest's records, session and premium join the account, and the guest copy goes", async () => {
  await launchAsGuest();
  await addItem('Milk');
  await openTab('Account');
  await press('Subscribe');
  await startCooking();
  const email = newEmail();
  await launchApp('/account');
  await press('Sign in');
  await enter('Create account', email);
  expect([isPremium(), sessionUnderWay()?.dishes[0].recipe.id]).toEqual([true, 'ginger-pork']);
  expect(await storedKeys('owners/guest')).toEqual([]);

  await AsyncStorage.clear();
  await launchApp();
  await enter('Sign in', email);
  expect(itemNames()).toEqual(['Milk']);
});

test('when every request hangs, saved lists show and take changes', async () => {
  await launchSignedUp();
  await addItem('Milk');
  standIn = () => new Promise(() => {});
  await launchApp('/shopping');
  await press(/^Milk/, 'checkbox');
  await screen.findByRole('checkbox', { name: /^Milk/, checked: true });
  await openTab('Account');
  await screen.findByText('1 change waiting');
});

test("after a 401, the next user gets nothing of the first's, whose queue waits for them", async () => {
  const first = await launchSignedUp();
  standIn = refuseWith(401);
  await addItem('Milk');
  await screen.findByText(/^Sign in again to sync/);
  standIn = undefined;
  await enter('Create account', newEmail());
  expect(itemNames()).toEqual([]);

  await press('Sign out');
  await enter('Sign in', first);
  await AsyncStorage.clear();
  await launchApp();
  await enter('Sign in', first);
  expect(itemNames()).toEqual(['Milk']);
});

test('a 401 waits for the cooking session to end', async () => {
  await launchSignedUp();
  await startCooking();
  standIn = refuseWith(401);
  await launchApp('/account');
  await screen.findByRole('button', { name: 'Sign in again' });
  await act(async () => setSession(null));
  await screen.findByText(/^Sign in again to sync/);
});

test('a refused record keeps its value, shows a flag and can be retried', async () => {
  await launchSignedUp();
  standIn = refuseWith(422);
  await addItem('Milk');
  await screen.findByText('Not synced: Milk');
  standIn = undefined;
  await launchApp('/shopping');
  await press('Retry Milk');
  await act(async () => syncNow());
  await openTab('Account');
  await screen.findByText('Everything is synced');
});

test('a stored record that cannot be read is kept aside, and fetched again', async () => {
  await launchSignedUp();
  await addItem('Milk');
  await screen.findByText('Everything is synced');
  await AsyncStorage.setItem((await storedKeys('shopping-items/Milk'))[0], '{"format":1,"va');
  await launchApp('/shopping');
  await screen.findByRole('checkbox', { name: /^Milk/ });
  expect(await AsyncStorage.getItem((await storedKeys('unreadable'))[0])).toBe('{"format":1,"va');
});

test('deleting the account empties the phone and cancels its reminders', async () => {
  phone.permission = 'granted';
  const email = await launchSignedUp();
  const expiresAt = new Date(Date.now() + 5 * 86_400_000).toISOString();
  await save('stored-dishes', 'stew', { title: 'Stew', expiresAt });
  await waitFor(() => expect(phone.scheduled.size).toBe(2));
  await press('Delete account');
  await press('Delete everything');
  await submit('Sign in', email);
  await screen.findByText('The email address or password is wrong.');
  expect([phone.scheduled.size, await storedKeys('records/')]).toEqual([0, []]);
});

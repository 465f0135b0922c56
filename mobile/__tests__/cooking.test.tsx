import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { entitlement } from '@/stores/premium';
import { useRecords } from '@/stores/records';
import { cookSession } from '@/stores/session';
import { launchApp, launchAsGuest, openTab, press, setClock, setUpServer } from './support/app';
import { phone } from './support/notifications';

setUpServer();

const MINUTE = 60_000;

async function openRecipe(id: string) {
  await launchApp(`/recipe/${id}`);
  await screen.findByRole('button', { name: 'Cook this now' });
}

async function cookToFinish() {
  while (!screen.queryByText('Cool, pack and store')) {
    await press(/^(Next|Finish)$/);
    if (screen.queryByText('Is it ready early?')) await press('It is ready');
  }
}

test('the first timer asks for permission, and its notification outlives a restart', async () => {
  await launchAsGuest();
  await openRecipe('green-beans-in-sesame-dressing');
  await press('Cook this now');
  await press('Next');
  expect(phone.timesAsked).toBe(0);
  const started = Date.now();
  await press('Next');
  await waitFor(() => expect(phone.pending('timers')).toHaveLength(1));
  const [notice] = phone.pending('timers');
  expect(notice.body).toContain('Take it out of the microwave');
  expect(notice.at.getTime()).toBeGreaterThanOrEqual(started + 4 * MINUTE);
  expect(notice.at.getTime()).toBeLessThanOrEqual(Date.now() + 4 * MINUTE);

  await launchApp();
  await screen.findByText(/^\d:\d\d left$/);
  expect(phone.pending('timers')).toEqual([notice]);

  setClock(notice.at.getTime());
  await act(async () => phone.tap(notice.identifier));
  await screen.findByText('Step 3 of 4');
  await screen.findByText(/Take it out of the microwave/);
});

test('a doubled recipe shows doubled amounts, and a mistaken Next is undone', async () => {
  await launchAsGuest();
  await openRecipe('miso-salmon-kit');
  await press('More servings');
  await press('More servings');
  await press('Cook this now');
  while (!screen.queryByText(/^Squeeze the miso/)) await press('Next');
  const amounts = screen.getAllByText(/^\d (tbsp|tsp)$/).map(({ props }) => props.children);
  expect(amounts).toEqual(['3 tbsp', '2 tbsp', '2 tbsp', '2 tsp']);

  await press('Next');
  await press('Back');
  await press('Not done yet');
  expect(screen.getByText(/^Squeeze the miso/)).toBeTruthy();
  expect(screen.getByText('I have done this')).toBeTruthy();
});

test('a merged session outlasts premium, and a Finish that is repeated stores each dish once', async () => {
  await launchAsGuest();
  await openTab('Account');
  await press('Subscribe');
  for (const id of ['ginger-pork', 'green-beans-in-sesame-dressing']) {
    await openRecipe(id);
    await press('Add to To Cook');
  }
  await launchApp('/to-cook');
  await screen.findByText('Merged');
  await press('Start cooking');
  await screen.findByText('Step 1 of 8');
  await act(() => entitlement.set({ premium: false, premiumUntil: null }));
  await cookToFinish();
  const unfinished = cookSession.get();
  expect(unfinished?.merged).toBe(true);

  const finish = screen.getByRole('button', { name: 'Finish' });
  await act(async () => [fireEvent.press(finish), fireEvent.press(finish)]);
  await screen.findByRole('button', { name: 'All put away' });

  // As if the app had died after storing the dishes, and before it ended the session.
  await act(() => cookSession.set(unfinished));
  await launchApp('/finish');
  await press('Finish');
  await screen.findByRole('button', { name: 'All put away' });
  const titles = [...useRecords.getState()['stored-dishes'].values()].map(({ title }) => title);
  expect(titles.sort()).toEqual(['Ginger pork', 'Green beans in sesame dressing']);
});

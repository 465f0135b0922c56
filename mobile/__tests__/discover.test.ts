import { fireEvent, screen } from 'expo-router/testing-library';
import { launchApp, launchAsGuest, press, setUpServer } from './support/app';
import { useCatalogStore } from '@/stores/catalog';

const server = setUpServer();

test('a guest searches, opens a recipe, doubles it and adds it', async () => {
  const app = await launchAsGuest();
  await screen.findByRole('button', { name: 'A first session' });
  fireEvent.changeText(screen.getByLabelText('Search recipes'), 'brocoli');
  await screen.findByText('1 recipe for “broccoli”');
  await press('Teriyaki chicken and broccoli');
  expect(app.getPathname()).toBe('/recipe/teriyaki-chicken-and-broccoli');
  await press('More servings');
  await press('More servings');
  await screen.findByText('400 g');
  await press('Add to To Cook');
  await screen.findByRole('button', { name: 'In To Cook' });
});

test('after a restart with no server, the saved recipes show under the banner', async () => {
  useCatalogStore.setState(useCatalogStore.getInitialState());
  await launchAsGuest();
  await screen.findByRole('button', { name: 'A first session' });
  await server().pause();
  screen.unmount();
  useCatalogStore.setState(useCatalogStore.getInitialState());
  await launchApp('/category/lunchbox');
  await screen.findByText(/showing saved recipes/);
  await screen.findByRole('button', { name: 'Ginger pork' });
});

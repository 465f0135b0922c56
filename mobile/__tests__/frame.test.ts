import { screen } from 'expo-router/testing-library';
import { launchApp, launchAsGuest, press } from './support/app';

test('a guest is asked to sign in once, and then lands on the five tabs', async () => {
  await launchAsGuest();
  const app = await launchApp();
  const tabs = await screen.findAllByRole('tab');
  expect(tabs.map((tab) => tab.props.accessibilityLabel)).toEqual([
    'Discover',
    'To Cook',
    'Shopping',
    'Storage',
    'Account',
  ]);
  expect(app.getPathname()).toBe('/');
});

test('a link to no page offers the way back', async () => {
  await launchAsGuest();
  const app = await launchApp('/no-such-page');
  await press('Back');
  await screen.findByRole('tab', { name: 'Discover' });
  expect(app.getPathname()).toBe('/');
});

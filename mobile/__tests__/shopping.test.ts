import * as wording from '@meal-prep/core/shopping/wording';
import { act, screen } from 'expo-router/testing-library';
import { Share } from 'react-native';
import { refreshCatalog } from '@/stores/catalog';
import { launchApp, launchAsGuest, press, setUpServer } from './support/app';

jest.mock('@meal-prep/core/shopping/wording', () => {
  const real = jest.requireActual('@meal-prep/core/shopping/wording');
  return { ...real, wordLine: jest.fn(real.wordLine) };
});

setUpServer();

test('a check redraws its own row only, survives a restart, and is left out of the share sheet', async () => {
  await launchAsGuest();
  await launchApp('/recipe/teriyaki-chicken-and-broccoli');
  await press('Add to To Cook');
  await launchApp('/shopping');
  await screen.findByRole('checkbox', { name: /^Chicken/ });

  // The list draws its first rows over several frames, and the catalog refreshes behind it.
  await act(() => refreshCatalog());
  const drawn = jest.mocked(wording.wordLine);
  do {
    drawn.mockClear();
    await act(() => new Promise((resolve) => setTimeout(resolve, 500)));
  } while (drawn.mock.calls.length > 0);
  await press(/^Broccoli/, 'checkbox');
  expect(drawn.mock.calls.map(([line]) => line.name)).toEqual(['broccoli']);

  await launchApp('/shopping');
  await screen.findByRole('checkbox', { name: /^Broccoli/, checked: true });
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await press('Share list');
  expect(share).toHaveBeenCalledWith({
    message: expect.stringMatching(/^Shopping list\n\nMeat\n- Chicken thigh fillet: 200 g/),
  });
});

import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import path from 'node:path';
import { api } from '@/services/api';
import { startServer, type RunningServer } from '../../../e2e/support/server';

/** One real server for a test file, which the app then calls. */
export function setUpServer(options?: Parameters<typeof startServer>[0]): () => RunningServer {
  let server: RunningServer;
  beforeAll(async () => {
    server = await startServer(options);
    Object.assign(api.defaults, { baseURL: server.url, adapter: 'http', proxy: false });
  });
  afterAll(() => server.stop());
  return () => server;
}

let launched = false;
let clockShift = 0;
const realNow = Date.now;

/** Sets the phone's `Date.now`, which runs on from there. */
export function setClock(time: string | number): void {
  clockShift = new Date(time).getTime() - realNow();
  Date.now = () => realNow() + clockShift;
}

/** Launches the real router. Calling it again in one test is a restart. */
export async function launchApp(initialUrl = '/') {
  if (launched) screen.unmount();
  launched = true;
  const app = renderRouter(path.join(__dirname, '../../app'), { initialUrl });
  // renderRouter turns fake timers on, which would stall real requests.
  jest.useRealTimers();
  await act(async () => {});
  return app;
}

afterEach(() => {
  launched = false;
  clockShift = 0;
});

export async function press(name: string | RegExp, role = 'button'): Promise<void> {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export const openTab = (name: string) => press(name, 'tab');

export async function launchAsGuest() {
  const app = await launchApp();
  await press('Continue as guest');
  await screen.findByRole('tab', { name: 'Discover' });
  return app;
}

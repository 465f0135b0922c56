// Runs the server and Expo's dev server for a phone on the same network.
import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';

const PORT = process.env.PORT ?? '3000';
const HOST =
  process.env.HOST ??
  Object.values(networkInterfaces())
    .flat()
    .find((net) => net?.family === 'IPv4' && !net.internal)?.address;
if (!HOST) {
  console.error('This computer is on no network that a phone could reach. Join one, or set HOST.');
  process.exit(1);
}

const env = { ...process.env, HOST, PORT, API_URL: `http://${HOST}:${PORT}` };
const children = [
  spawn(process.execPath, ['dist/server/cli.mjs', 'serve'], { env, stdio: ['ignore', 1, 2] }),
  spawn(process.execPath, [require.resolve('expo/bin/cli'), 'start'], {
    env,
    cwd: 'mobile',
    stdio: 'inherit',
  }),
];
for (const child of children) child.on('exit', () => children.forEach((other) => other.kill()));

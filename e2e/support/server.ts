import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const ROOT = path.join(__dirname, '../..');

/** A few recipes that never change, for tests that count on exact amounts. */
export const SMALL_CATALOG = path.join(ROOT, 'server/__tests__/fixtures/catalog');
export const WEB_FOLDER = process.env.WEB_DIR ?? path.join(ROOT, 'dist/web');
export const BUNDLED_CATALOG = path.join(ROOT, 'catalog');

/** Node's arguments for the `meal-prep-recipe` command. */
export const COMMAND = ['--import', 'tsx', path.join(ROOT, 'server/src/cli.ts')];

export interface RunningServer {
  url: string;
  dataDir: string;
  /** Stops it and keeps its data and port for `restart`. */
  pause(): Promise<void>;
  restart(): Promise<void>;
  stop(): Promise<void>;
}

/** The real server, in a process of its own, on loopback and a new data folder. */
export async function startServer({
  catalog = SMALL_CATALOG,
  env = {},
} = {}): Promise<RunningServer> {
  const dataDir = mkdtempSync(path.join(tmpdir(), 'meal-prep-'));

  async function launch(port: string) {
    const child = spawn(
      process.execPath,
      [...COMMAND, 'serve', '--web', WEB_FOLDER, '--catalog', catalog],
      {
        cwd: ROOT,
        env: {
          ...process.env,
          DATABASE_URL: '',
          HOST: '127.0.0.1',
          PORT: port,
          DATA_DIR: dataDir,
          ...env,
        },
      }
    );
    const exited = once(child, 'exit');
    const url = await new Promise<string>((resolve, reject) => {
      let output = '';
      child.stderr.on('data', (chunk) => (output += chunk));
      child.stdout.on('data', (chunk) => {
        const address = /http:\/\/[\w.]+:\d+/.exec(String(chunk));
        if (address) resolve(address[0]);
      });
      void exited.then(() => reject(new Error(`The server stopped: ${output}`)));
    });
    return { url, child, exited };
  }

  let running = await launch('0');
  async function pause() {
    running.child.kill('SIGKILL');
    await running.exited;
  }
  return {
    url: running.url,
    dataDir,
    pause,
    async restart() {
      await pause();
      running = await launch(new URL(running.url).port);
    },
    async stop() {
      await pause();
      rmSync(dataDir, { recursive: true, force: true });
    },
  };
}

// Builds the web app into a folder: npx tsx scripts/build-web.ts dist/web
import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { buildSync } from 'esbuild';

const folder = path.resolve(process.argv[2]);
const expo = createRequire(path.resolve('mobile/package.json')).resolve('expo/bin/cli');

rmSync(folder, { recursive: true, force: true });
execFileSync(process.execPath, [expo, 'export', '--platform', 'web', '--output-dir', folder], {
  cwd: 'mobile',
  stdio: ['ignore', 'ignore', 'inherit'],
  // The server serves this build, so it calls its own address.
  env: { ...process.env, API_URL: '', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
});
rmSync(path.join(folder, 'metadata.json'));

const files = readdirSync(folder, { recursive: true, encoding: 'utf8' })
  .filter((name) => statSync(path.join(folder, name)).isFile())
  .sort()
  .map((name) => ({
    name,
    url: `/${name.replaceAll(path.sep, '/')}`,
    bytes: readFileSync(path.join(folder, name)),
  }));

const version = createHash('sha256');
for (const { bytes } of files) version.update(bytes);
buildSync({
  entryPoints: ['mobile/web/serviceWorker.ts'],
  outfile: path.join(folder, 'service-worker.js'),
  format: 'iife',
  minify: true,
  define: {
    SHELL_VERSION: JSON.stringify(version.digest('hex').slice(0, 16)),
    SHELL_FILES: JSON.stringify(files.map(({ url }) => (url === '/index.html' ? '/' : url))),
  },
});

for (const { name, bytes } of files.filter((file) => /\.(js|css|ttf)$/.test(file.name))) {
  writeFileSync(path.join(folder, `${name}.br`), brotliCompressSync(bytes));
  writeFileSync(path.join(folder, `${name}.gz`), gzipSync(bytes, { level: 9 }));
}

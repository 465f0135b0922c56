import { buildSync } from 'esbuild';
import { dependencies } from '../package.json';

buildSync({
  entryPoints: ['server/src/cli.ts'],
  outfile: 'dist/server/cli.mjs',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  // Node's ES modules cannot import 'lodash/once' without its extension, so lodash is bundled.
  external: Object.keys(dependencies).filter((name) => name !== 'lodash'),
});

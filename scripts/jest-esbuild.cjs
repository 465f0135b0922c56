const esbuild = require('esbuild');

// Babel's React Native preset would slow the planner's tests several times over.
module.exports = {
  /**
   * @param {string} source
   * @param {string} sourcefile
   */
  process: (source, sourcefile) =>
    esbuild.transformSync(source, {
      sourcefile,
      loader: 'ts',
      format: 'cjs',
      target: 'node20',
      sourcemap: 'inline',
      supported: { 'dynamic-import': false },
    }),
};

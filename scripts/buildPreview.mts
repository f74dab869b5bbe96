/** Exports the browser preview, which the Playwright projects load, to dev/dist-web. */
import { runExpo } from './expo.mjs';

runExpo([
  'export',
  '--platform',
  'web',
  '--no-minify',
  '--output-dir',
  'dist-web',
  './dev',
]);

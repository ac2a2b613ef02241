import type { BuildOptions } from 'esbuild';

import { dependencies } from '../package.json';

/** A deploy installs only `dependencies`, so everything else, `domain` included, is bundled. */
export const BUNDLE_OPTIONS: BuildOptions = {
  bundle: true,
  platform: 'node',
  format: 'cjs',
  target: 'node20',
  charset: 'utf8',
  external: Object.keys(dependencies),
};

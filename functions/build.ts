import path from 'node:path';
import { buildSync } from 'esbuild';
import { createBundleOptions } from './bundleOptions';
import { main } from './package.json';

buildSync(createBundleOptions(path.join(__dirname, 'src/index.ts'), path.join(__dirname, main)));

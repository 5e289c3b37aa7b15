import type { BuildOptions } from 'esbuild';
import { dependencies } from './package.json';

/**
 * Returns the esbuild options for a functions entry point. The `dependencies` in package.json stay
 * external. `core` is bundled because only this directory is deployed, and the `devDependencies`
 * because every cold start would otherwise open hundreds of their files. A dynamically imported
 * module is evaluated on first use.
 */
export function createBundleOptions(entryPath: string, outputPath: string): BuildOptions {
  return {
    entryPoints: [entryPath],
    outfile: outputPath,
    bundle: true,
    platform: 'node',
    format: 'cjs',
    target: 'node20',
    external: Object.keys(dependencies),
    // A smaller file compiles sooner. Stack traces keep their function names.
    minifyWhitespace: true,
    lineLimit: 200,
    sourcemap: true,
  };
}

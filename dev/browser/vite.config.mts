import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

const SOURCE_EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.jsx'];
// React Native libraries ship their browser implementations as `.web.*` files.
const extensions = [
  ...SOURCE_EXTENSIONS.map(extension => `.web${extension}`),
  ...SOURCE_EXTENSIONS,
  '.json',
];

/**
 * Without this transform, Reanimated cannot see the dependencies of the app's worklets and animations
 * freeze. In a browser, the libraries' own worklets run as plain functions.
 */
const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: { include: /\.[jt]sx?$/, exclude: /\/node_modules\// },
      code: 'react-native-reanimated',
    },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        babelrc: false,
        sourceMaps: true,
        parserOpts: { plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
        plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
      });
      return { code: result?.code ?? code, map: result?.map };
    },
  },
};

export default defineConfig(({ mode }) => {
  const define = { __DEV__: String(mode === 'development'), global: 'globalThis' };
  return {
    plugins: [workletsPlugin, react()],
    define,
    resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
    optimizeDeps: {
      // With a cached scan, a newly imported dependency fails the first page load.
      force: true,
      rolldownOptions: {
        resolve: { extensions },
        transform: { define },
      },
    },
    server: { warmup: { clientFiles: ['./renderApp.tsx'] } },
    build: {
      chunkSizeWarningLimit: 4000,
      reportCompressedSize: false,
      rolldownOptions: { checks: { bundlerTimings: false } },
    },
  };
});

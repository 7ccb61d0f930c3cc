import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

/** Libraries keep their browser builds in `.web.*` files. */
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

/** Without this, a worklet does not know what it depends on and never redraws. */
const worklets: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  async transform(code, filename) {
    if (
      filename.includes('node_modules') ||
      !/\.tsx?$/.test(filename) ||
      !/worklet|reanimated|gesture-handler/.test(code)
    ) {
      return null;
    }
    const result = await transformAsync(code, {
      filename,
      configFile: false,
      sourceMaps: true,
      parserOpts: { plugins: ['typescript', 'jsx'] },
      plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
    });
    return { code: result?.code ?? code, map: result?.map };
  },
};

export default defineConfig(({ mode }) => ({
  root: 'dev/browser',
  cacheDir: '../../node_modules/.vite',
  plugins: [worklets, react()],
  define: { __DEV__: mode !== 'production', global: 'globalThis' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: {
    entries: ['index.html', 'storeWorker.ts'],
    rolldownOptions: { resolve: { extensions } },
  },
  server: { host: '127.0.0.1' },
  worker: { format: 'es' },
  build: {
    outDir: '../../dist',
    emptyOutDir: true,
    chunkSizeWarningLimit: 2000,
  },
}));

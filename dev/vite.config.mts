import path from 'node:path';

import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

const projectDirectory = path.resolve(import.meta.dirname, '..');
const sourceDirectory = path.join(projectDirectory, 'src');

/** `.web.js` selects the libraries' own web builds. */
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

/** Compiles the app's Reanimated callbacks as Metro's Babel configuration does. */
const createWorkletsPlugin = (): Plugin => ({
  name: 'worklets',
  enforce: 'pre',
  async transform(code, filePath) {
    const hasWorklets =
      /react-native-(reanimated|gesture-handler)|'worklet'/.test(code);
    if (
      !filePath.startsWith(sourceDirectory) ||
      !/\.tsx?$/.test(filePath) ||
      !hasWorklets
    ) {
      return null;
    }
    const result = await transformAsync(code, {
      filename: filePath,
      configFile: false,
      sourceMaps: true,
      parserOpts: {
        plugins: filePath.endsWith('x')
          ? ['typescript', 'jsx']
          : ['typescript'],
      },
      plugins: ['react-native-worklets/plugin'],
    });
    return { code: result?.code ?? code, map: result?.map };
  },
});

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  plugins: [createWorkletsPlugin(), react()],
  define: {
    __DEV__: JSON.stringify(mode === 'development'),
    global: 'globalThis',
  },
  resolve: {
    extensions,
    // Omits `jsnext:main`, which would load a second moment without the locales.
    mainFields: ['browser', 'module', 'main'],
    alias: { 'react-native': 'react-native-web', '@': sourceDirectory },
  },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
  build: {
    outDir: path.join(projectDirectory, 'build/preview'),
    emptyOutDir: true,
    reportCompressedSize: false,
    chunkSizeWarningLimit: 5000,
  },
}));

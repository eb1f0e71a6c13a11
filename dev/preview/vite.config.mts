import {resolve} from 'node:path';
import babel from '@rolldown/plugin-babel';
import react from '@vitejs/plugin-react';
import {defineConfig} from 'vite';

const repositoryDirectory = resolve(import.meta.dirname, '../..');

// Libraries ship their own `.web.*` files. The app has none.
const extensions = ['.tsx', '.ts', '.mjs', '.js', '.jsx']
  .map(extension => `.web${extension}`)
  .concat('.tsx', '.ts', '.mjs', '.js', '.jsx', '.json');
const moduleTypes = {'.js': 'jsx'} as const;

/** Runs Babel only on files that can contain a worklet, which keeps builds quick. */
const createWorkletsPlugin = () =>
  babel({
    exclude:
      /node_modules\/(?!react-native-(reanimated|worklets|gesture-handler|keyboard-controller)\/|@gorhom\/)|^\0/,
    presets: [
      {
        preset: () => ({plugins: ['react-native-worklets/plugin']}),
        rolldown: {
          filter: {
            code: /['"]worklet['"]|useAnimated|useDerivedValue|use\w+Gesture|with(Timing|Spring)/,
          },
        },
      },
    ],
  });

export default defineConfig(({mode}) => ({
  root: import.meta.dirname,
  cacheDir: resolve(repositoryDirectory, 'node_modules/.cache/vite'),
  clearScreen: false,
  plugins: [react(), createWorkletsPlugin()],
  define: {global: 'globalThis', __DEV__: mode === 'development'},
  resolve: {
    alias: {
      '@': resolve(repositoryDirectory, 'src'),
      'react-native': 'react-native-web',
    },
    extensions,
  },
  optimizeDeps: {
    rolldownOptions: {
      resolve: {extensions},
      moduleTypes,
      plugins: [createWorkletsPlugin()],
    },
  },
  server: {
    fs: {allow: [repositoryDirectory]},
  },
  build: {
    outDir: resolve(repositoryDirectory, '.local/preview'),
    emptyOutDir: true,
    chunkSizeWarningLimit: 5000,
    rolldownOptions: {moduleTypes},
  },
}));

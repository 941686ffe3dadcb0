import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { printPlugin } from './server/printPlugin.mts';

// With `.web.js` first, each library finds its own web build.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
// React Native libraries ship JSX in .js files.
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  // A cache for each mode lets the tests run beside an open preview.
  cacheDir: `../node_modules/.vite/${mode}`,
  plugins: [react(), printPlugin()],
  server: { host: '127.0.0.1' },
  define: { __DEV__: String(mode !== 'production'), global: 'globalThis' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes } },
  build: {
    outDir: '../build/preview',
    emptyOutDir: true,
    rolldownOptions: { moduleTypes },
  },
}));

import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

// Libraries ship their browser implementations as `.web.*` files. The app itself has none.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

// react-native-calendars ships JSX in `.js` files.
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig(({ command, mode }) => ({
  root: import.meta.dirname,
  // React Compiler changes speed only, and would add many seconds to the dev server's first load.
  plugins:
    command === 'build' ? [react({ babel: { plugins: ['babel-plugin-react-compiler'] } })] : [],
  define: { __DEV__: String(mode !== 'production'), global: 'globalThis' },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
  },
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes } },
  build: {
    outDir: '../build/preview',
    emptyOutDir: true,
    chunkSizeWarningLimit: 3000,
    rolldownOptions: { moduleTypes },
  },
}));

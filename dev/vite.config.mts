import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

// The .web extensions come first, so that libraries find their own browser builds.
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

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  clearScreen: false,
  plugins: [react()],
  define: {
    __DEV__: JSON.stringify(mode === 'development'),
    global: 'globalThis',
  },
  resolve: {
    alias: { 'react-native': 'react-native-web' },
    extensions,
    mainFields: ['browser', 'module', 'main'],
  },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
  server: {
    host: '127.0.0.1',
    proxy: {
      '/api/': {
        target:
          process.env.PREVIEW_API_URL ??
          `http://127.0.0.1:${process.env.PORT ?? 3000}`,
        rewrite: (path: string) => path.replace(/^\/api/, ''),
      },
    },
  },
}));

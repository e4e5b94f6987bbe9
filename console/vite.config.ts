import tailwindcss from '@tailwindcss/vite';
import react from '@vitejs/plugin-react';
import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  base: '/console/',
  plugins: [react(), tailwindcss()],
  resolve: { alias: { '@': fileURLToPath(new URL('src', import.meta.url)) } },
  build: {
    // The Content-Security-Policy refuses data: URLs.
    assetsInlineLimit: 0,
    // These libraries change rarely, so browsers keep them cached across releases.
    rollupOptions: {
      output: {
        manualChunks: {
          react: ['react', 'react-dom/client', 'react-router'],
          phone: ['libphonenumber-js/min'],
          network: ['@tanstack/react-query', 'axios', 'socket.io-client'],
        },
      },
    },
  },
  test: { environment: 'jsdom', setupFiles: 'test/setup.ts' },
});

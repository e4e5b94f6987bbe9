import tailwindcss from '@tailwindcss/vite';
import react from '@vitejs/plugin-react';
import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  base: '/console/',
  plugins: [react(), tailwindcss()],
  resolve: { alias: { '@': fileURLToPath(new URL('src', import.meta.url)) } },
  // The Content-Security-Policy refuses data: URLs.
  build: { assetsInlineLimit: 0 },
  test: { environment: 'jsdom', setupFiles: 'test/setup.ts' },
});

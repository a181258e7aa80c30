import react from '@vitejs/plugin-react';
import tailwind from 'tailwindcss';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/console/',
  plugins: [react()],
  resolve: { alias: { '@': `${import.meta.dirname}/src` } },
  css: { postcss: { plugins: [tailwind()] } },
  build: {
    // The server's Content-Security-Policy admits no font from a data: address.
    assetsInlineLimit: 0,
    // One file, so that no page of the console has to be fetched when the signal at the pitch has gone.
    chunkSizeWarningLimit: 800,
  },
});

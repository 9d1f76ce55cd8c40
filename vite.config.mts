import react from '@vitejs/plugin-react';
import { fileURLToPath } from 'node:url';
import { defineConfig, type Plugin } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';

const plain = ['.tsx', '.ts', '.mjs', '.js', '.json'];
const extensions = [...plain.map(extension => `.web${extension}`), ...plain];

/**
 * Chromium compiles a classic script in full when a service worker installs it, and keeps the
 * result. A module gets no such cache, and is compiled function by function at every launch.
 */
const classicScript: Plugin = {
  name: 'classic-script',
  apply: 'build',
  transformIndexHtml: {
    order: 'post',
    handler: html => html.replace('<script type="module" crossorigin', '<script defer'),
  },
};

export default defineConfig(({ mode }) => ({
  root: 'web',
  plugins: [
    react({ compiler: true }),
    classicScript,
    VitePWA({
      registerType: 'autoUpdate',
      manifest: {
        name: 'Card Shop Point',
        short_name: 'Card Shop',
        description: 'Offline point of sale and inventory for trading card sellers',
        theme_color: '#2563EB',
        background_color: '#050816',
        icons: [192, 512].map(size => ({
          src: `icon-${size}.png`,
          sizes: `${size}x${size}`,
          type: 'image/png',
        })),
      },
      workbox: {
        globPatterns: ['**/*.{js,css,html,ttf,svg}'],
        // The app is one script, and would not start offline if that were left out.
        maximumFileSizeToCacheInBytes: 4 * 2 ** 20,
        navigateFallbackAllowlist: [/^\/(\?|$)/],
      },
    }),
  ],
  define: { __DEV__: JSON.stringify(mode === 'development'), global: 'globalThis' },
  resolve: {
    alias: { 'react-native': fileURLToPath(new URL('web/reactNative.js', import.meta.url)) },
    extensions,
  },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
  build: {
    outDir: '../dist/web',
    emptyOutDir: true,
    // The browser build is one script by design: see `classicScript`.
    chunkSizeWarningLimit: 2000,
    modulePreload: false,
    cssCodeSplit: false,
    rolldownOptions: { output: { format: 'iife', strict: true } },
  },
}));

module.exports = {
  globDirectory: 'dist/web',
  globPatterns: ['**/*'],
  globIgnores: ['**/*.{map,br,gz}'],
  // Vite names these after their content.
  dontCacheBustURLsMatching: /^assets\//,
  swDest: 'dist/web/sw.js',
  inlineWorkboxRuntime: true,
  sourcemap: false,
  navigateFallback: 'index.html',
  clientsClaim: true,
  runtimeCaching: [
    {
      // The Member Pass fills this cache, and empties it at sign-out.
      urlPattern: ({ request }) => request.destination === 'image',
      handler: async ({ request }) =>
        (await globalThis.caches.match(request.url, { cacheName: 'floodlit-pass', ignoreVary: true })) ??
        fetch(request),
    },
  ],
};

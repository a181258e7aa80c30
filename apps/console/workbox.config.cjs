module.exports = {
  globDirectory: 'dist',
  globPatterns: ['**/*'],
  // Vite names these after their content.
  dontCacheBustURLsMatching: /^assets\//,
  swDest: 'dist/sw.js',
  inlineWorkboxRuntime: true,
  sourcemap: false,
  navigateFallback: 'index.html',
  clientsClaim: true,
  // The console is one script, so an open page loses nothing when a new release replaces its files.
  skipWaiting: true,
};

module.exports = {
  ...require('@floodlit/mobile/tailwind.config'),
  content: { relative: true, files: ['../../apps/mobile/src/**/*.{ts,tsx}'] },
};

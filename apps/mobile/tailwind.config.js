const { tailwindPreset } = require('@floodlit/client/theme');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset'), tailwindPreset],
};

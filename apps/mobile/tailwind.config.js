const { tailwindPreset } = require('@floodlit/client/theme');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset'), tailwindPreset],
  // On the web, Tailwind would otherwise set 50 variables on every element, at a cost each time that one is styled.
  experimental: { optimizeUniversalDefaults: !process.env.NATIVEWIND_OS },
};

import { tailwindPreset } from '@floodlit/client/theme';
import type { Config } from 'tailwindcss';

export default {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}'] },
  presets: [tailwindPreset],
  future: { hoverOnlyWhenSupported: true },
  theme: {
    extend: {
      fontFamily: { sans: ['"Inter Variable"', 'system-ui', 'sans-serif'] },
      keyframes: { rise: { from: { opacity: '0', transform: 'translateY(16px)' } } },
      animation: { rise: 'rise 300ms ease-out' },
    },
  },
} satisfies Config;

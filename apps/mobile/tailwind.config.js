const palette = require('./src/theme/palette.json');

const variables = (colours) =>
  Object.fromEntries(Object.entries(colours).map(([name, value]) => [`--${name}`, value]));

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  theme: {
    colors: {
      transparent: 'transparent',
      // Tailwind's base styles colour placeholders with this.
      gray: { 400: 'var(--muted)' },
      ...Object.fromEntries(Object.keys(palette.light).map((name) => [name, `var(--${name})`])),
    },
    borderRadius: {
      none: '0',
      sm: '6px',
      field: '12px',
      card: '16px',
      group: '20px',
      sheet: '24px',
      full: '9999px',
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': variables(palette.light),
        '@media (prefers-color-scheme: dark)': { ':root': variables(palette.dark) },
      }),
  ],
};

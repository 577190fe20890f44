export default {
  printWidth: 100,
  singleQuote: true,
  bracketSameLine: true,
  trailingComma: 'es5',
  overrides: [
    {
      files: 'apps/mobile/**/*.tsx',
      options: {
        plugins: ['prettier-plugin-tailwindcss'],
        tailwindConfig: './apps/mobile/tailwind.config.js',
      },
    },
  ],
};

import { defineConfig } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import prettier from 'eslint-config-prettier';
import typescript from 'typescript-eslint';

export default defineConfig([
  { ignores: ['**/dist', '**/.cache', '**/.data', '**/.expo', 'test-results'] },
  { files: ['apps/mobile/**'], extends: [expo] },
  { ignores: ['apps/mobile/**'], extends: [typescript.configs.recommended] },
  {
    files: ['apps/mobile/**'],
    // tsc already checks imports, and these rules parse every package again to do so.
    rules: Object.fromEntries(
      [
        'no-unresolved',
        'namespace',
        'named',
        'default',
        'export',
        'no-duplicates',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off'])
    ),
  },
  {
    files: ['apps/mobile/src/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          message: 'Import lucide-react-native/icons/NAME: the barrel adds megabytes.',
          allowTypeImports: true,
        },
      ],
    },
  },
  prettier,
]);

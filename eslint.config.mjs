import expo from 'eslint-config-expo/flat.js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import typescript from 'typescript-eslint';

/** The backend's areas from the ground up. Each may import only those before it. */
const AREAS =
  'platform areas ledger accounts fleet pricing payments referrals rides dispatch tracking alerts sharing earnings profile erasure operations retention backup demo cli'.split(
    ' ',
  );

const importOrder = AREAS.slice(0, -1).map((area, index) => ({
  files: [`backend/src/${area}/**/*.ts`],
  ignores: ['**/*.test.ts'],
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          {
            regex: `^(\\.\\./)+(${[...AREAS.slice(index + 1), 'wiring'].join('|')})(/|$)`,
            message: 'An area imports only earlier areas.',
          },
        ],
      },
    ],
  },
}));

export default defineConfig(
  { ignores: ['**/dist/', '**/.expo/', '**/.cache/', 'frontend/{android,ios}/', 'test-results/'] },
  {
    files: ['frontend/**'],
    extends: [expo],
    settings: { 'import/resolver': { typescript: { project: 'frontend' } } },
    // It parses every imported library to find what tsc already checks.
    rules: { 'import/namespace': 'off' },
  },
  {
    ignores: ['frontend/**'],
    extends: [typescript.configs.recommended],
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['frontend/src/**'],
    ignores: ['frontend/src/{services/signed-call.ts,testing/**}', '**/*.test.*'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'react-native',
              importNames: ['Pressable', 'Button', 'TouchableOpacity', 'TouchableHighlight'],
              message: 'Use kit/Tappable, which ignores the second half of a double tap.',
            },
          ],
          patterns: [
            {
              regex: '/transport$',
              importNames: ['exchange', 'httpClient'],
              message: 'signedCall and publicCall check a call against the contract.',
            },
          ],
        },
      ],
    },
  },
  { files: ['back-office/**'], extends: [reactHooks.configs.flat.recommended] },
  // tsc would catch these, but tests are not type-checked.
  { rules: { 'no-dupe-keys': 'error', 'no-duplicate-case': 'error' } },
  importOrder,
);

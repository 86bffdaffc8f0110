const { globSync } = require('node:fs');
const path = require('node:path');

const SHARED_DIRECTORIES = ['components', 'hooks', 'api', 'services', 'theme', 'utils'].map(
  (name) => `src/${name}`,
);

const featureNames = globSync('*', { cwd: path.join(__dirname, 'src/features') });

const featureZones = featureNames.map((name) => ({
  target: [
    'src/app',
    ...featureNames.filter((other) => other !== name).map((other) => `src/features/${other}`),
  ],
  from: `src/features/${name}`,
  except: ['./index.ts'],
  message: `Import it from '@/features/${name}'.`,
}));

const layerZones = [
  {
    target: ['src', 'index.tsx'],
    from: ['dev', 'tests', 'scripts', 'server'],
    message: 'Production code imports only from src/.',
  },
  {
    target: ['src/features', ...SHARED_DIRECTORIES],
    from: 'src/app',
    message: 'Only the router imports routes.',
  },
  { target: SHARED_DIRECTORIES, from: 'src/features', message: 'Shared code imports no feature.' },
  {
    target: ['src/services', 'src/theme', 'src/utils'],
    from: 'src/components',
    message: 'This directory is below src/components in the import order.',
  },
];

module.exports = [
  {
    files: ['**/*.{js,ts,tsx}'],
    settings: {
      'import/resolver': { typescript: { project: path.join(__dirname, 'tsconfig.json') } },
      'import/ignore': ['node_modules', 'src/api/generated'],
    },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // The compiler reports the same errors.
      'import/namespace': 'off',
      'import/export': 'off',
      'no-restricted-imports': [
        'error',
        {
          name: '@expo/vector-icons',
          message: "The package root bundles every font. Import '@expo/vector-icons/Ionicons'.",
        },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'index.tsx'],
    ignores: ['**/*.test.{ts,tsx}'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...layerZones, ...featureZones] },
      ],
    },
  },
];

const UI_LAYERS = ['screens', 'navigation', 'components', 'hooks', 'theme'];

const TOOLING = {
  regex: '^(\\.\\.?/)+(dev|test|e2e|scripts|benchmarks)/',
  message: 'The app must build with its tooling deleted.',
};
const NATIVE_SERVICES = {
  regex: '/services/native(/|$)',
  message: 'Only index.js imports native services; use the injected `Services`.',
};
const PACKAGE_ROOTS = {
  regex: '^(lucide-react-native|date-fns|lodash)$',
  allowTypeImports: true,
  message: 'Import by subpath: Metro bundles everything that a package root exports.',
};
const REACT = {
  regex: '^(react|react-native|react-redux|@reduxjs/toolkit)$',
  message: 'This layer is plain TypeScript.',
};

/** @param {string[]} layers */
function forbidLayers(layers) {
  return {
    regex: `^(\\.\\./)+(${layers.join('|')})(/|$)`,
    message: 'Imports point one way: screens, store, persistence, services, domain.',
  };
}

/**
 * @param {string[]} files
 * @param {{ regex: string, message: string }[]} patterns
 */
function restrictImports(files, patterns) {
  return {
    files,
    ignores: ['**/*.test.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [TOOLING, NATIVE_SERVICES, PACKAGE_ROOTS, ...patterns] },
      ],
    },
  };
}

exports.importBoundaries = [
  restrictImports(['App.tsx', 'src/**/*.{ts,tsx}'], []),
  restrictImports(['src/components/**/*.{ts,tsx}'], [forbidLayers(['screens', 'persistence'])]),
  restrictImports(['src/store/**/*.ts'], [forbidLayers(UI_LAYERS)]),
  restrictImports(['src/persistence/**/*.ts'], [REACT, forbidLayers([...UI_LAYERS, 'store'])]),
  restrictImports(
    ['src/services/**/*.{ts,tsx}'],
    [forbidLayers([...UI_LAYERS, 'store', 'persistence'])],
  ),
  restrictImports(
    ['src/domain/**/*.ts'],
    [REACT, forbidLayers([...UI_LAYERS, 'store', 'persistence', 'services', 'content', 'i18n'])],
  ),
];

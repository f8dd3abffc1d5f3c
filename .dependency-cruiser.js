const DEVICE_MODULES = [
  '@dr.pogodin/react-native-fs',
  '@nozbe/watermelondb/adapters/sqlite',
  '@sayem314/react-native-keep-awake',
  'react-native-bootsplash',
  'react-native-get-random-values',
  'react-native-haptic-feedback',
  'react-native-mmkv',
  'react-native-share',
];

/** Forbids `src/<layer>` to import any directory of `src` but itself and `allowedLayers`. */
function createLayerRule(layer, allowedLayers) {
  return {
    name: `${layer}-layer`,
    from: { path: `^src/${layer}/` },
    to: { path: '^src/', pathNot: `^src/(${[layer, ...allowedLayers].join('|')})[/.]` },
  };
}

const rules = [
  createLayerRule('domain', ['data']),
  createLayerRule('store', ['domain']),
  createLayerRule('services', ['domain', 'store']),
  createLayerRule('theme', ['domain']),
  createLayerRule('i18n', ['domain']),
  createLayerRule('hooks', ['domain', 'services', 'navigation/types']),
  createLayerRule('components', ['domain', 'hooks', 'theme']),
  createLayerRule('screens', ['domain', 'hooks', 'theme', 'components', 'navigation/types']),
  { name: 'no-cycle', from: {}, to: { circular: true } },
  { name: 'pure-domain', from: { path: '^src/domain/' }, to: { path: 'node_modules/.*react' } },
  {
    name: 'independent-screen-areas',
    from: { path: '^src/screens/([^/]+)/' },
    to: { path: '^src/screens/', pathNot: '^src/screens/$1/' },
  },
  { name: 'no-tooling-in-app', from: {}, to: { path: '^(benchmarks|dev|e2e|test)/' } },
  {
    name: 'device-modules-behind-services',
    from: { pathNot: '^src/services/native/' },
    to: { path: `node_modules/(${DEVICE_MODULES.join('|')})/` },
  },
];

module.exports = {
  forbidden: rules.map(rule => ({ ...rule, severity: 'error' })),
  options: {
    exclude: '\\.test\\.tsx?$',
    doNotFollow: 'node_modules',
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['react-native', 'import', 'require', 'default'],
    },
  },
};

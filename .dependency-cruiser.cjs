const SOURCE = '^apps/mobile/src/';
const TESTS = '/__tests__/';

/** From top to bottom. A layer imports only the layers after it. */
const LAYERS = [
  'root',
  'navigation',
  'screens',
  'components',
  'hooks',
  'application',
  'stores',
  'data',
  'services',
  'catalog',
  'domain',
  'types',
  'i18n',
];

const layerRules = LAYERS.slice(1).map((layer, index) => ({
  name: `${layer}-imports-only-lower-layers`,
  severity: 'error',
  from: { path: `${SOURCE}${layer}/`, pathNot: TESTS },
  to: { path: `${SOURCE}(${LAYERS.slice(0, index + 1).join('|')})/` },
}));

module.exports = {
  forbidden: [
    ...layerRules,
    { name: 'no-cycles', severity: 'error', from: {}, to: { circular: true } },
    {
      name: 'imports-resolve',
      severity: 'error',
      from: { path: SOURCE },
      to: { couldNotResolve: true },
    },
    {
      name: 'domain-is-pure',
      severity: 'error',
      from: { path: `${SOURCE}domain/`, pathNot: TESTS },
      to: { path: 'node_modules/(@?react|@?expo|drizzle-orm|zustand)|^packages/ui/' },
    },
    {
      name: 'release-code-imports-no-stand-ins',
      severity: 'error',
      from: { path: `${SOURCE}|^apps/mobile/index\\.ts$`, pathNot: TESTS },
      to: { path: '^apps/mobile/(dev|testing|scripts|benchmarks)/' },
    },
    {
      name: 'packages-import-no-app',
      severity: 'error',
      from: { path: '^packages/' },
      to: { path: '^apps/' },
    },
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '\\.mp3$' },
    tsConfig: { fileName: 'tsconfig.json' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default', 'types'],
      mainFields: ['main', 'types'],
    },
  },
};

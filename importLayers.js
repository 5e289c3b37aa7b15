// The import directions that ESLint enforces. In each list, a layer may import only those after it.

const APP_LAYERS = [
  'navigation',
  'screens',
  'device/native',
  'components',
  'hooks',
  'stores',
  'api',
  'utils',
  'theme',
].map(directory => `src/${directory}`);

const SERVER_LAYERS = [
  'public_pages',
  'diagnostics',
  'deletion',
  'transfer',
  'moderation',
  'sommelier',
  'list_scans',
  'rewards',
  'bottle_scans',
  'reviews',
  'advice',
  'journal',
  'tokens',
  'accounts',
  'services',
  'catalog',
  'matching',
  'ocr',
  'platform',
].map(directory => `functions/src/${directory}`);

/** Every layer may read the route parameters, which import no screen. */
const ROUTE_TYPE_PATHS = ['./routes.ts', './params'];

/** The other top-level directories that each one may import. */
const PACKAGE_DEPENDENCIES = {
  core: [],
  server_core: ['core'],
  src: ['core'],
  functions: ['core', 'server_core'],
  catalog: ['core', 'server_core'],
  scripts: ['core', 'server_core', 'functions', 'catalog'],
};
const TOOLING_DIRECTORIES = ['dev', 'test'];

function createLayerZones(layers) {
  return layers.slice(0, -1).map((layer, index) => ({
    from: layer,
    target: layers.slice(index + 1),
    except: layer === 'src/navigation' ? ROUTE_TYPE_PATHS : [],
    message: `${layer} is a higher layer; see importLayers.js.`,
  }));
}

const packageZones = Object.entries(PACKAGE_DEPENDENCIES).map(([target, dependencies]) => ({
  target,
  from: [...Object.keys(PACKAGE_DEPENDENCIES), ...TOOLING_DIRECTORIES].filter(
    directory => directory !== target && !dependencies.includes(directory),
  ),
  message: `It is not among the dependencies of ${target}/ in importLayers.js.`,
}));

/** The zones of the rule import/no-restricted-paths. */
module.exports = [
  { target: ['index.js', 'App.tsx'], from: TOOLING_DIRECTORIES },
  { target: ['App.tsx', 'src/navigation', 'src/screens'], from: 'src/device/native' },
  ...packageZones,
  ...createLayerZones(APP_LAYERS),
  ...createLayerZones(SERVER_LAYERS),
];

import { dirname, relative, resolve, sep } from 'node:path';

/** A directory may import from itself and from later layers. */
const LAYERS = [
  ['index.ts'],
  ['app', 'adapters'],
  ['features'],
  ['common'],
  ['services', 'navigation'],
  ['law', 'archive'],
  ['inference', 'research', 'purchases'],
  ['formats', 'database', 'ui', 'i18n'],
  ['ports'],
  ['domain'],
];

/** Data that any layer may read, and that may use the types and rules of `domain`. */
const DATA_PATHS = ['assets', 'content', 'generated', 'publisher.json'];

function locateModule(path) {
  const [root, directory, subdirectory] = relative(
    resolve(import.meta.dirname, '../..'),
    path,
  ).split(sep);
  const layerName = DATA_PATHS.includes(root) ? 'domain' : root === 'src' ? directory : root;
  return {
    name: layerName === 'features' ? `features/${subdirectory}` : layerName,
    layerIndex: LAYERS.findIndex(names => names.includes(layerName)),
  };
}

export const importDirectionRule = {
  create(context) {
    const importer = locateModule(context.filename);
    function checkImport({ source }) {
      if (!source?.value?.startsWith('.')) return;
      const imported = locateModule(resolve(dirname(context.filename), source.value));
      if (imported.name !== importer.name && imported.layerIndex <= importer.layerIndex) {
        context.report({
          node: source,
          message: `${importer.name} must not import ${imported.name}.`,
        });
      }
    }
    return {
      ImportDeclaration: checkImport,
      ImportExpression: checkImport,
      ExportNamedDeclaration: checkImport,
      ExportAllDeclaration: checkImport,
    };
  },
};

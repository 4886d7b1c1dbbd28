import { createBareContext } from './createBareContext';
import type { Bundle } from './createBundle';

type ModuleFactory = (...parameters: unknown[]) => void;
type DefineModule = (factory: ModuleFactory, moduleId: number, dependencyIds: unknown) => void;

export interface BundleRun {
  /** The modules whose evaluation has started. requireModule appends to it. */
  evaluatedPaths: string[];
  requireModule(path: string): unknown;
}

/** Evaluates the entry of bundle in a new bare context. Throws what a module throws. */
export function runBundle({ script, modulePaths }: Bundle): BundleRun {
  const context = createBareContext();
  const evaluatedPaths: string[] = [];
  let defineModule: DefineModule;
  const defineTrackedModule: DefineModule = (factory, moduleId, dependencyIds) => {
    const runTrackedFactory: ModuleFactory = (...parameters) => {
      evaluatedPaths.push(modulePaths[moduleId] ?? '');
      factory(...parameters);
    };
    defineModule(runTrackedFactory, moduleId, dependencyIds);
  };
  // Metro's runtime assigns the globals __d, which defines a module, and __r, which requires one.
  Object.defineProperty(context, '__d', {
    get: () => defineTrackedModule,
    set: (value: DefineModule) => (defineModule = value),
  });
  script.runInContext(context);
  return {
    evaluatedPaths,
    requireModule: path => Reflect.get(context, '__r')(modulePaths.indexOf(path)),
  };
}

/** Evaluates every module of the project, and thereby the libraries that they import. */
export function runBundleEagerly(bundle: Bundle): BundleRun {
  const run = runBundle(bundle);
  const projectPaths = bundle.modulePaths.filter(path => !path.startsWith('node_modules/'));
  for (const path of projectPaths) run.requireModule(path);
  return run;
}

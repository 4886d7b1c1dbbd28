import { type ComponentType, type FunctionComponent, lazy } from 'react';

/** A screen for each route. It receives the route's parameters as props. */
export type ScreenRegistry<Routes extends { name: string }> = {
  [Current in Routes as Current['name']]: ComponentType<Omit<Current, 'name'>>;
};

/** Returns a screen whose module, and the libraries behind it, load when it is first shown. */
export function createLazyScreen<ExportName extends string, Props>(
  importModule: () => Promise<Record<NoInfer<ExportName>, FunctionComponent<Props>>>,
  exportName: ExportName,
): ComponentType<Props> {
  return lazy<FunctionComponent<Props>>(async () => ({
    default: (await importModule())[exportName],
  }));
}

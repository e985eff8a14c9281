import { lazy, type ComponentType } from 'react';

export type Access = 'signedIn' | 'staff' | 'admin';

export type ScreenDefinition = {
  /** The URL under /app/ and tilik://. Params that it does not name go in the query string. */
  path: string;
  /** Converts URL params that are not strings. */
  parse?: Record<string, (value: string) => unknown>;
  /** Who may open the screen; anyone when omitted. The server enforces its own checks. */
  access?: Access;
  component: ComponentType;
};

export type ScreenDefinitions<Params> = Record<keyof Params, ScreenDefinition>;

/** Defers a screen's code until it opens: a separate download on the web. */
export function lazyScreen<Name extends string>(
  loadModule: () => Promise<Record<NoInfer<Name>, ComponentType>>,
  exportName: Name,
): ComponentType {
  return lazy<ComponentType>(async () => ({ default: (await loadModule())[exportName] }));
}

import type { components } from './schema';

/** A request or response type from the server's OpenAPI file: `Schema<'ProfilePublic'>`. */
export type Schema<Name extends keyof components['schemas']> = components['schemas'][Name];

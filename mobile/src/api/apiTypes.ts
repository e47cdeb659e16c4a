import type { components } from './schema.generated';

/** The request and response bodies of server/openapi.json, by name. */
export type ApiTypes = components['schemas'];

import type { components } from './api';

/** The server's named schemas, such as `Schemas['User']`. */
export type Schemas = components['schemas'];

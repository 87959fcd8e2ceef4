import { z } from 'zod';

/** An enum value that the server does not interpret, so a value from a newer app survives sync. */
export const openEnumSchema = z.string().regex(/^[a-zA-Z][\w-]{0,39}$/);

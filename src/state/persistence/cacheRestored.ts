import { createAction } from '@reduxjs/toolkit';

/** Carries the stored sections of the cache, each under the name of its slice. */
export const cacheRestored = createAction<Record<string, unknown>>('cache/restored');

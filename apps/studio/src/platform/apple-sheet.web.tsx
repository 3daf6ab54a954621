import type { AppleSheet } from './apple-sheet';

export const appleSheet: AppleSheet | undefined = undefined;

import type { Variables } from './variables.ts';

export type SignInSettings = ReturnType<typeof readSignInSettings>;

export function readSignInSettings(_variable: Variables) {
  return undefined;
}

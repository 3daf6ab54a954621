import { nonceSchema, PROVIDER_NAMES, type Provider, type ProviderProof } from '@pegbar/model';
import { UnreachableError } from '@pegbar/sync';
import type { AppleSheet } from '@/platform/apple-sheet';
import { ownServerAddress } from '@/platform/own-server';
import { visitProviderPage } from '@/platform/provider-page';
import { savedProviderVisit } from './saved-sign-in';
import { beginSession } from './session';
import { serverAt, type Attempt } from './sign-in-requests';

const CANCELLED = ['access_denied', 'user_cancelled_authorize'];

async function askForNonce(address: string, provider: Provider) {
  const request = { provider, app: ownServerAddress === undefined };
  return nonceSchema.parse(await serverAt(address).json('POST', '/auth/nonce', request));
}

async function prove(address: string, provider: Provider, proof: ProviderProof): Promise<void> {
  await beginSession(address, await serverAt(address).json('POST', `/auth/${provider}`, proof));
}

export async function signInWithSheet(sheet: AppleSheet, { address, invitation }: Attempt): Promise<void> {
  const proof = await sheet.ask(address, (await askForNonce(address, 'apple')).nonceSecret);
  if (proof) await prove(address, 'apple', { ...proof, invitation });
}

export async function signInAtPage(
  provider: Provider,
  { address, next, invitation }: Attempt,
): Promise<void> {
  const { nonceSecret, url } = await askForNonce(address, provider);
  if (!url) throw new Error(`Signing in with ${PROVIDER_NAMES[provider]} is not switched on for browsers.`);
  await savedProviderVisit.write({ provider, nonceSecret, next, invitation });
  const answer = await visitProviderPage(url);
  if (answer !== undefined) await finishProviderVisit(address, answer);
}

/** Takes only the answer to a visit that this device began, and only to the server that it came through. */
async function proveWithAnswer(address: string, answer: string): Promise<void> {
  const visit = await savedProviderVisit.read();
  const {
    provider,
    server,
    error = '',
    idToken,
    ...extras
  } = Object.fromEntries(new URLSearchParams(answer));
  if (CANCELLED.includes(error)) return;
  if (!visit || visit.provider !== provider || server !== address) {
    throw new Error('That sign-in was not started here. Try again.');
  }
  if (!idToken) throw new Error(`${PROVIDER_NAMES[visit.provider]} did not sign you in. Try again.`);
  const { nonceSecret, invitation } = visit;
  await prove(address, visit.provider, { ...extras, idToken, nonceSecret, invitation });
}

/** The answer stays in a browser's history, so its secret is kept only for as long as there may be a retry. */
export async function finishProviderVisit(address: string, answer: string): Promise<void> {
  try {
    await proveWithAnswer(address, answer);
  } catch (error) {
    if (!(error instanceof UnreachableError)) await savedProviderVisit.remove();
    throw error;
  }
  await savedProviderVisit.remove();
}

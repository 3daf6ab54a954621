import { PROVIDER_NAMES } from '@pegbar/model';
import type { Services } from '../../services.ts';
import { providersIn, takesReturns } from './providers.ts';
import { inviteFirstAccount, isSignUpOpen } from './sign-up.ts';

async function signUpAdvice(services: Services): Promise<string[]> {
  const { database, settings, clock, publicUrl } = services;
  if (settings.signIn.signUp === 'open')
    return ['Sign-up is open: anyone who reaches this server can make an account.'];
  if (isSignUpOpen(services)) return [];
  const orDomains = settings.signIn.signUpDomains.map((domain) => `, or an address at ${domain}`).join('');
  const token = await database.write((db) => inviteFirstAccount(db, clock()));
  return [
    `New accounts need an invitation${orDomains}. To let more people in, set PEGBAR_SIGN_UP_DOMAINS=example.com or PEGBAR_SIGN_UP=open.`,
    ...(token ? [`Make the first account here: ${publicUrl()}/sign-in?invitation=${token}`] : []),
  ];
}

function settingsAdvice({ settings, publicUrl }: Services): string[] {
  const stranded = providersIn(settings.signIn).filter(
    ({ browser }) => browser && !takesReturns(publicUrl()),
  );
  const advice = stranded.map(
    ({ id }) =>
      `Signing in with ${PROVIDER_NAMES[id]} in a browser is off until PEGBAR_PUBLIC_URL is an https address.`,
  );
  if (settings.publicUrl?.startsWith('https:') && settings.trustedProxies.length === 0) {
    advice.push(
      "Set PEGBAR_TRUSTED_PROXIES to your proxy's address, or all visitors share one sign-in limit.",
    );
  }
  return advice;
}

/** The paragraphs that tell the operator how people get in. */
export async function signInAdvice(services: Services): Promise<string[]> {
  const whose = isSignUpOpen(services) ? 'any' : 'your';
  const where = services.mailer.kind === 'console' ? 'printed here' : 'mailed to it';
  return [
    `To sign in, open that address and enter ${whose} email address. Its code and link are ${where}.`,
    ...(await signUpAdvice(services)),
    ...settingsAdvice(services),
  ];
}

import { nonceSource, type ProviderProof } from '@pegbar/model';
import * as Apple from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import type { ComponentType } from 'react';
import { Platform } from 'react-native';
import { radius, sizes } from '@/ui/tokens';

/** Apple's own button and sheet, which only iOS has. */
export interface AppleSheet {
  readonly Button: ComponentType<{ onPress: () => void }>;
  /** Nothing if the person cancels. */
  ask(address: string, nonceSecret: string): Promise<ProviderProof | undefined>;
}

function Button({ onPress }: { onPress: () => void }) {
  return (
    <Apple.AppleAuthenticationButton
      role="button"
      aria-label="Sign in with Apple"
      buttonType={Apple.AppleAuthenticationButtonType.SIGN_IN}
      buttonStyle={Apple.AppleAuthenticationButtonStyle.WHITE}
      cornerRadius={radius.control}
      style={{ height: sizes.target }}
      onPress={onPress}
    />
  );
}

async function ask(address: string, nonceSecret: string): Promise<ProviderProof | undefined> {
  // Worked out here, so that the token is of use only to the server that this device is talking to.
  const nonce = await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonceSource(address, nonceSecret));
  const { FULL_NAME, EMAIL } = Apple.AppleAuthenticationScope;
  try {
    const { identityToken, authorizationCode, fullName } = await Apple.signInAsync({
      nonce,
      requestedScopes: [FULL_NAME, EMAIL],
    });
    return {
      idToken: identityToken ?? '',
      nonceSecret,
      authorizationCode: authorizationCode ?? undefined,
      name: [fullName?.givenName, fullName?.familyName].filter(Boolean).join(' '),
    };
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED') return undefined;
    throw error;
  }
}

export const appleSheet: AppleSheet | undefined = Platform.OS === 'ios' ? { Button, ask } : undefined;

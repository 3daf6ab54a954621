import { UnreachableError } from '@pegbar/sync';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';
import { errorMessage } from '@/ui/error-message';
import { ErrorState, LoadingState } from '@/ui/states';
import { signInWith } from './sign-in-requests';

interface LinkStepProps {
  address: string;
  token: string;
  /** With the reason, if the link was refused. */
  onFinished: (refusal?: string) => void;
}

/** A link works once, and only this POST spends it, so a mail scanner that fetches the page does not. */
export function LinkStep({ address, token, onFinished }: LinkStepProps) {
  const { mutate, error } = useMutation({
    mutationFn: () => signInWith(address, { token }),
    onSuccess: () => onFinished(),
    onError: (failure) => {
      if (!(failure instanceof UnreachableError)) onFinished(errorMessage(failure));
    },
  });
  const sent = useRef(false);
  const sendOnce = useEffectEvent(() => {
    if (!sent.current) mutate();
    sent.current = true;
  });
  useEffect(() => sendOnce(), []);

  if (error instanceof UnreachableError) return <ErrorState error={error} onRetry={() => mutate()} />;
  return <LoadingState label="Signing you in" />;
}

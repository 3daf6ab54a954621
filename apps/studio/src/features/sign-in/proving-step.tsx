import { UnreachableError } from '@pegbar/sync';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';
import { errorMessage } from '@/ui/error-message';
import { ErrorState, LoadingState } from '@/ui/states';

interface ProvingStepProps {
  prove: () => Promise<void>;
  /** With the reason, if the proof was refused. */
  onFinished: (refusal?: string) => void;
}

/** Sends a proof that works only once: a mail's link, or a provider's answer. */
export function ProvingStep({ prove, onFinished }: ProvingStepProps) {
  const { mutate, error } = useMutation({
    mutationFn: prove,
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

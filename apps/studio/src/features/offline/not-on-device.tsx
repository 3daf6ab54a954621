import { router } from 'expo-router';
import { useEffect } from 'react';
import { onReconnect } from '@/platform/reconnect';
import { Button } from '@/ui/button';
import { CloudOff } from '@/ui/icons';
import { EmptyState } from '@/ui/states';

const leave = () => (router.canGoBack() ? router.back() : router.dismissTo('/'));

/** In place of a shot that could not be opened because the server is out of reach. */
export function ShotNotOnDevice({ onRetry }: { onRetry: () => void }) {
  useEffect(() => onReconnect(onRetry), [onRetry]);
  return (
    <EmptyState
      icon={CloudOff}
      title="This shot is not on this device"
      message="The server cannot be reached. Once you are connected, choose “Keep on this device” in the shot's menu to have it offline."
    >
      <Button label="Back" onPress={leave} />
      <Button label="Try again" onPress={onRetry} />
    </EmptyState>
  );
}

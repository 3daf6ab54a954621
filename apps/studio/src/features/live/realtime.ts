import { socketRealtime, systemClock, type Realtime, type ServerApi } from '@pegbar/sync';
import { onReconnect } from '@/platform/reconnect';

export function realtimeFor(api: ServerApi): Realtime {
  return socketRealtime({
    api,
    clock: systemClock,
    random: Math.random,
    connect: (url) => new WebSocket(url),
    onReconnect,
  });
}

import { createClient } from '@redis/client';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { GAP_TOPIC, localBus, type Bus } from '../bus.ts';
import { EngineUnavailable } from '../errors.ts';

const RECONNECT_MS = 500;
const PING_MS = 5_000;
/** Saves go on while Valkey is slow, so nothing waits longer for it than this. */
const PATIENCE_MS = 1_000;
const MOST_WAITING = 100_000;

/**
 * This process's own listeners hear a message at once, with or without Valkey, which carries it to the others.
 * A process hears only the topics that it listens to. Studios that share a Valkey differ in `namespace`.
 */
export async function openValkeyBus(url: string, namespace: string): Promise<Bus> {
  const local = localBus();
  const sender = randomUUID();
  const listenerCounts = new Map<string, number>();
  const channelOf = (topic: string) => `pegbar:${namespace}:${topic}`;
  let hasConnected = false;

  // RESP3 lets one connection both listen and publish, so an answer cannot overtake the subscription to it.
  const client = createClient({
    url,
    RESP: 3,
    maintNotifications: 'disabled',
    pingInterval: PING_MS,
    commandsQueueMaxLength: MOST_WAITING,
    socket: { socketTimeout: 3 * PING_MS, reconnectStrategy: () => hasConnected && RECONNECT_MS },
  });
  /** What is lost with a connection is made up for once it is back. */
  const ignore = () => undefined;

  function hear(text: string, channel: string): void {
    if (!text.startsWith(sender))
      local.publish(channel.slice(channelOf('').length), text.slice(sender.length));
  }
  const listen = (topic: string) => void client.subscribe(channelOf(topic), hear).catch(ignore);

  function publish(topic: string, message: string): void {
    if (client.isReady) client.publish(channelOf(topic), sender + message).catch(ignore);
    local.publish(topic, message);
  }

  async function ping(): Promise<void> {
    const answer = client.isReady ? client.ping() : Promise.reject(new Error('there is no connection'));
    await answer.catch((error: unknown) => Promise.reject(new EngineUnavailable('Valkey', error)));
  }

  const settle = () => Promise.race([ping().catch(ignore), sleep(PATIENCE_MS, undefined, { ref: false })]);

  client.on('error', ignore);
  await client.connect().catch((error: unknown) => Promise.reject(new EngineUnavailable('Valkey', error)));
  hasConnected = true;
  client.on('ready', () => {
    for (const topic of listenerCounts.keys()) listen(topic);
    // To the others too, who have missed what was published here.
    publish(GAP_TOPIC, '');
  });

  return {
    publish,
    subscribe(topic, listener) {
      const stop = local.subscribe(topic, listener);
      const count = listenerCounts.get(topic) ?? 0;
      listenerCounts.set(topic, count + 1);
      if (count === 0) listen(topic);
      let isListening = true;
      return () => {
        if (!isListening) return;
        isListening = false;
        stop();
        const left = listenerCounts.get(topic)! - 1;
        if (left > 0) return void listenerCounts.set(topic, left);
        listenerCounts.delete(topic);
        client.unsubscribe(channelOf(topic)).catch(ignore);
      };
    },
    settle,
    ping,
    close: () => settle().then(() => client.destroy()),
  };
}

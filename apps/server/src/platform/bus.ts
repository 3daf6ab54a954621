import { EventEmitter } from 'node:events';

/** Tells that messages may have been lost, on any topic. */
export const GAP_TOPIC = 'gap';

/** Carries messages to whoever listens now. Nothing is kept, so a listener must be able to catch up by reading. */
export interface Bus {
  publish(topic: string, message: string): void;
  /** Listens until the returned function is called. */
  subscribe(topic: string, listener: (message: string) => void): () => void;
  /** Resolves once the subscriptions so far also hear other processes, or soon if they cannot. */
  settle(): Promise<void>;
  /** Rejects unless it answers. */
  ping(): Promise<void>;
  close(): Promise<void>;
}

/** For one process. */
export function localBus(): Bus {
  const emitter = new EventEmitter().setMaxListeners(0);
  return {
    publish: (topic, message) => void emitter.emit(topic, message),
    subscribe(topic, listener) {
      emitter.on(topic, listener);
      return () => void emitter.off(topic, listener);
    },
    settle: () => Promise.resolve(),
    ping: () => Promise.resolve(),
    close: () => Promise.resolve(),
  };
}

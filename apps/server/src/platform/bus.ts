import { EventEmitter } from 'node:events';

/** Carries messages to whoever listens now. Nothing is kept, so a listener must be able to catch up by reading. */
export interface Bus {
  publish(topic: string, message: string): void;
  /** Listens until the returned function is called. */
  subscribe(topic: string, listener: (message: string) => void): () => void;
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
  };
}

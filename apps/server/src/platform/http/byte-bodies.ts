import { z } from 'zod';
import type { Routes } from './create-http-app.ts';

/** Makes a feature's routes take bodies of these types, as they are, and no others. */
export function takeBytes(app: Routes, types: readonly (string | RegExp)[]): void {
  app.removeAllContentTypeParsers();
  for (const type of types) {
    app.addContentTypeParser(type, { parseAs: 'buffer' }, (_request, body, done) => done(null, body));
  }
}

export function bytesSchema(messageIfMissing: string) {
  return z
    .custom<Buffer<ArrayBuffer>>((body) => Buffer.isBuffer(body), messageIfMissing)
    .meta({ type: 'string', format: 'binary' });
}

import type { Problem } from '@pegbar/model';

// An `import` would load Node's whole fetch client too, which is a tenth of `pegbar render`'s start-up.
const { STATUS_CODES } = process.getBuiltinModule('node:http');

type Extras = Omit<Problem, 'status' | 'title' | 'detail'>;

/** Throw one anywhere under a route to answer with it. Inside `database.write` it also undoes the work. */
export class HttpProblem extends Error {
  readonly body: Problem;
  readonly headers: Record<string, string> = {};

  constructor(status: number, detail: string, extras: Extras = {}) {
    super(detail);
    this.body = { status, title: STATUS_CODES[status] ?? 'Error', detail, ...extras };
  }
}

export function fieldProblem(status: number, field: string, message: string): HttpProblem {
  return new HttpProblem(status, message, { errors: [{ field, message }] });
}

/** The one answer both for what does not exist and for what the caller may not know of. */
export function notFound(thing: string): HttpProblem {
  return new HttpProblem(404, `There is no such ${thing}.`);
}

import { idSchema } from '@pegbar/model';
import type { FastifySchemaCompiler } from 'fastify';
import { z } from 'zod';
import { HttpProblem } from './problem.ts';

type Issue = z.core.$ZodIssue;

const MOST_ERRORS = 20;

export const idParamsSchema = z.object({ id: idSchema });

/** The `response` entry of a route that answers with a file. */
export function fileAnswer(type: string, description: string) {
  return {
    description,
    content: { [type]: { schema: z.custom<Buffer>().meta({ type: 'string', format: 'binary' }) } },
  };
}

export const pngAnswer = fileAnswer('image/png', 'The picture.');

/** The `response` of a route that answers with no body. */
export const NO_CONTENT = { 204: z.undefined().meta({ description: 'Done.' }) };

/** Spread into a route whose answers are too large to check against their schema each time. */
export const UNCHECKED_ANSWERS = { serializerCompiler: () => (answer: unknown) => JSON.stringify(answer) };

function countMissing(issues: readonly Issue[]): number {
  return issues.filter(({ input }) => input === undefined).length;
}

/** Of a union's forms, reports on the one that the sender meant: that which lacks the fewest fields. */
function specific(issue: Issue): Issue[] {
  if (issue.code !== 'invalid_union' || issue.errors.length === 0) return [issue];
  const meant = issue.errors.reduce((best, each) => (countMissing(each) <= countMissing(best) ? each : best));
  return meant.flatMap(specific).map((inner) => ({ ...inner, path: [...issue.path, ...inner.path] }));
}

export const validateWithZod: FastifySchemaCompiler<z.ZodType> =
  ({ schema, httpPart = 'body' }) =>
  (input: unknown) => {
    const { data, error } = schema.safeParse(input ?? undefined, {
      reportInput: true,
      error: (issue) => (issue.input === undefined ? 'This is required.' : undefined),
    });
    if (!error) return { value: data };
    const errors = error.issues
      .slice(0, MOST_ERRORS)
      .flatMap(specific)
      .map(({ path, message }) => ({ field: path.join('.') || httpPart, message }));
    return { error: new HttpProblem(400, `${errors[0]!.field}: ${errors[0]!.message}`, { errors }) };
  };

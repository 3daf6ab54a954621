import type { z } from 'zod';
import { OperatorError } from '../errors.ts';

/** Gives a variable's checked value, or nothing if it is unset. */
export type Variables = <Value>(name: string, schema: z.ZodType<Value>) => Value | undefined;

export function checked<Value>(
  name: string,
  text: string | undefined,
  schema: z.ZodType<Value>,
): Value | undefined {
  if (text === undefined) return undefined;
  const { data, error } = schema.safeParse(text);
  if (error) throw new OperatorError(`${name} ${error.issues[0]!.message}.`);
  return data;
}

/** An empty variable counts as unset, which is how compose files and shells pass on a missing one. */
export function variablesIn(env: NodeJS.ProcessEnv): Variables {
  return (name, schema) => checked(name, env[name] === '' ? undefined : env[name], schema);
}

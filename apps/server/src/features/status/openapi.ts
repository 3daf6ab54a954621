import swagger from '@fastify/swagger';
import { problemSchema } from '@pegbar/model';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import manifest from '../../../package.json' with { type: 'json' };
import { PROBLEM_TYPE } from '../../platform/http/error-answers.ts';
import type { Access } from '../access/access.ts';

const problemAnswer = {
  description: 'What went wrong.',
  content: { [PROBLEM_TYPE]: { schema: problemSchema } },
};

function audienceOf(access: Access | undefined): string {
  if (typeof access === 'object') {
    return access.role === 'owner'
      ? 'Only for the person that it belongs to.'
      : `For the film's ${access.role}s.`;
  }
  return access === 'public' ? 'Needs no token.' : 'For anyone who is signed in.';
}

/** zod marks what TypeScript may not change as `readOnly`, which here would mean that a request may not send it. */
function withoutReadOnly<Document>(document: Document): Document {
  const text = JSON.stringify(document, (key, value: unknown) =>
    key === 'readOnly' && value === true ? undefined : value,
  );
  return JSON.parse(text) as Document;
}

/** Describes every route that is added after it, from the schemas and the access that the route enforces. */
export async function describeRoutes(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Pegbar', version: manifest.version },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } } },
    },
    transform(document) {
      const access = document.route.config?.access;
      const schema = {
        // A route that reads its body itself has no schema for it.
        ...(document.schema.consumes && { body: z.custom().meta({ type: 'string', format: 'binary' }) }),
        ...document.schema,
        description: audienceOf(access),
        security: access === 'public' ? [] : [{ token: [] }],
        response: { ...(document.schema.response as object | undefined), default: problemAnswer },
      };
      return withoutReadOnly(jsonSchemaTransform({ ...document, schema }));
    },
  });
}

import { PROVIDER_NAMES, providerSchema } from '@pegbar/model';
import { z } from 'zod';
import type { Routes } from '../../platform/http/create-http-app.ts';
import type { Services } from '../../services.ts';

const FORM = 'application/x-www-form-urlencoded';

const answerSchema = z.object({
  state: z.string().optional(),
  id_token: z.string().max(8_000).optional(),
  code: z.string().max(1_000).optional(),
  /** Apple's, the first time: JSON that holds the person's name. */
  user: z.string().max(1_000).optional(),
  error: z.string().max(200).optional(),
});

const appleUserSchema = z.object({
  name: z.object({ firstName: z.string().default(''), lastName: z.string().default('') }),
});

function nameIn(user = ''): string | undefined {
  try {
    const { name } = appleUserSchema.parse(JSON.parse(user));
    return `${name.firstName} ${name.lastName}`.trim();
  } catch {
    return undefined;
  }
}

/**
 * A provider posts its answer here, and it is handed to the app unread: only the device that holds the nonce's
 * secret can use it. It travels after a "#", which reaches no server and no log.
 */
export function returnRoutes(app: Routes, { publicUrl }: Pick<Services, 'publicUrl'>): void {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>(FORM, { parseAs: 'string' }, (_request, form, done) =>
    done(null, Object.fromEntries(new URLSearchParams(form))),
  );

  for (const provider of providerSchema.options) {
    app.post(
      `/auth/${provider}/return`,
      {
        config: { access: 'public' },
        schema: {
          summary: `Where ${PROVIDER_NAMES[provider]} sends a browser back to`,
          consumes: [FORM],
          body: answerSchema,
          response: { 303: z.undefined().meta({ description: 'On to the app, with the answer.' }) },
        },
      },
      ({ body }, reply) => {
        const fields = {
          provider,
          server: publicUrl(),
          idToken: body.id_token,
          authorizationCode: body.code,
          name: nameIn(body.user),
          error: body.error,
        };
        const answer = new URLSearchParams();
        for (const [name, value] of Object.entries(fields)) if (value) answer.set(name, value);
        const page = body.state === 'app' ? 'pegbar://provider-return' : `${publicUrl()}/sign-in`;
        return reply.redirect(`${page}#${answer.toString()}`, 303);
      },
    );
  }
}

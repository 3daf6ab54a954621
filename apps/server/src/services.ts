import type { SessionTokens } from './features/auth/session-tokens.ts';
import type { ContentStore } from './features/shots/content-store.ts';
import type { Chores } from './platform/chores.ts';
import type { Clock } from './platform/clock.ts';
import type { Ffmpeg } from './platform/ffmpeg.ts';
import type { Jobs } from './platform/jobs.ts';
import type { Mailer } from './platform/mail/mailer.ts';
import type { Settings } from './platform/settings/settings.ts';
import type { Storage } from './platform/storage.ts';

/** What routes are built from. Each feature picks the parts that it needs. */
export interface Services extends Storage {
  readonly settings: Settings;
  readonly contents: ContentStore;
  readonly tokens: SessionTokens;
  readonly jobs: Jobs;
  readonly chores: Chores;
  readonly ffmpeg: Ffmpeg;
  readonly mailer: Mailer;
  readonly clock: Clock;
  /** The start of every link that we send. It never comes from a request, whose Host its sender chooses. */
  readonly publicUrl: () => string;
}

import type { Loss } from '@pegbar/formats';
import {
  framesInSound,
  LIMITS,
  orderAt,
  placeLast,
  SHOT_DEFAULTS,
  type ImportedContent,
  type ImportedShots,
  type ShotContent,
  type Soundtrack,
} from '@pegbar/model';
import { randomUUID } from 'node:crypto';
import type { Queries } from '../../platform/database/database.ts';
import { fieldProblem } from '../../platform/http/problem.ts';
import { addMissingSheets } from '../model-sheets/sheet-rows.ts';
import { importNotes } from '../notes/import-notes.ts';
import type { ContentStore } from '../shots/content-store.ts';
import { createShotFrom } from '../shots/create-shot.ts';
import { listShots, shotOf, type Edit } from '../shots/shot-rows.ts';
import { findSoundtrack, setSoundtrack } from '../sound/soundtracks.ts';
import { addFilmColors } from './add-entries.ts';
import type { Staged, StagedShot } from './stage-shots.ts';

const isSameSoundtrack = (a: Soundtrack, b: Soundtrack | null) =>
  a.name === b?.name && a.sound.samples === b.sound.samples;

/** A shot from a film with another soundtrack sounds as it did: it plays that one as a clip, and mutes this film's. */
function withOwnSound(
  { name, content, soundtrack }: StagedShot,
  ofFilm: Soundtrack | null,
): { content: ShotContent; losses: Loss[] } {
  const { soundClips, soundtrackUse: use } = content;
  if (!soundtrack || use.offsetFrames === null || isSameSoundtrack(soundtrack, ofFilm))
    return { content, losses: [] };
  if (soundClips.length >= LIMITS.soundClipsInShot) {
    return { content, losses: [{ where: name, message: 'Its film’s soundtrack is left out.' }] };
  }
  const clip = {
    ...soundtrack,
    ...use,
    id: randomUUID(),
    order: orderAt(soundClips, placeLast(soundClips)),
    offsetFrames: use.offsetFrames,
    inFrame: 1,
    outFrame: framesInSound(soundtrack.sound, SHOT_DEFAULTS.fps),
  };
  return {
    content: {
      ...content,
      soundClips: [...soundClips, clip],
      soundtrackUse: { offsetFrames: null, muted: ofFilm !== null, level: 1 },
    },
    losses: [{ where: name, message: 'Its film’s soundtrack comes as a sound clip.' }],
  };
}

/** At the film's end. A film that has neither shots nor a soundtrack takes the soundtrack that they bring. */
export async function addShots(
  db: Queries,
  contents: ContentStore,
  filmId: string,
  staged: Staged,
  edit: Edit,
): Promise<ImportedShots> {
  let soundtrack = await findSoundtrack(db, filmId);
  const brought = staged.shots.find((shot) => shot.soundtrack)?.soundtrack;
  if (brought && !soundtrack && (await listShots(db, filmId)).length === 0) {
    soundtrack = brought;
    await setSoundtrack(db, filmId, brought, edit.at);
  }
  await addFilmColors(db, filmId, staged.film?.palette ?? []);
  await addMissingSheets(db, filmId, staged.film?.modelSheets ?? []);

  const [shots, losses]: [ImportedShots['shots'], Loss[]] = [[], [...staged.losses]];
  for (const shot of staged.shots) {
    const { content, losses: ofSound } = withOwnSound(shot, soundtrack);
    const source = { ...shot, filmId, content, cutFrames: content.cutFrames ?? null };
    const row = await createShotFrom(db, contents, source, edit);
    if (shot.notes) await importNotes(db, row.id, await contents.load(db, row), shot.notes, edit.at);
    shots.push(shotOf(row));
    losses.push(...ofSound);
  }
  return { filmId, shots, losses };
}

/** What an open shot can take of one other: its sequences and sounds. */
export function contentToAdd({ shots, losses }: Staged, soundtrack: Soundtrack | null): ImportedContent {
  if (shots.length > 1) {
    throw fieldProblem(
      422,
      'file',
      `That is ${shots.length} shots. Import one at a time here, or all from the film’s page.`,
    );
  }
  const shot = shots[0]!;
  const { content, losses: ofSound } = withOwnSound(shot, soundtrack);
  const ofCut = content.cutFrames
    ? [
        {
          where: shot.name,
          message: `Its cut length of ${content.cutFrames} frames is not applied to this shot.`,
        },
      ]
    : [];
  const ofCamera = content.camera
    ? [{ where: shot.name, message: 'Its camera keys are not applied to this shot.' }]
    : [];
  const ofNotes = shot.notes ? [{ where: shot.name, message: 'Its notes are not added to this shot.' }] : [];
  return {
    sequences: content.sequences,
    soundClips: content.soundClips,
    losses: [...losses, ...ofSound, ...ofCut, ...ofCamera, ...ofNotes],
  };
}

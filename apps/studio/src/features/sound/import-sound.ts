import { spanOf, type Editor, type SoundFile } from '@pegbar/editor';
import { shotLength } from '@pegbar/model';
import { pickSound } from '@/platform/pick-sound';
import { errorMessage } from '@/ui/error-message';
import { progressToast } from '@/ui/progress-toast';
import { hideToast, showToast } from '@/ui/toast';

async function pickAndImport<Result>(
  run: (file: SoundFile, signal: AbortSignal) => Promise<Result>,
): Promise<Result | undefined> {
  const file = await pickSound();
  if (!file) return undefined;
  const cancellation = new AbortController();
  const progress = progressToast(() => cancellation.abort());
  progress.say(`Importing “${file.name}”…`);
  try {
    return await run(file, cancellation.signal).finally(() => progress.end());
  } catch (error) {
    // The button keeps a long message up for long enough to read it.
    const action = { label: 'OK', onPress: hideToast };
    showToast(`“${file.name}” was not imported. ${errorMessage(error)}`, { error: true, action });
    return undefined;
  }
}

export async function importClip({ sound, previews }: Editor): Promise<void> {
  const clip = await pickAndImport(sound.importClip);
  if (!clip || previews.content.cutFrames || spanOf(clip).last <= shotLength(previews.content)) return;
  showToast('This sound runs past the end of the shot, where playback stops.', {
    action: { label: 'Loop the sound', onPress: () => sound.loop(clip) },
  });
}

export function importSoundtrack({ sound }: Editor): Promise<void> {
  return pickAndImport(sound.importSoundtrack);
}

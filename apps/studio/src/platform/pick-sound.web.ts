import type { SoundFile } from '@pegbar/editor';
import { pickFiles } from './browser-picker';

export async function pickSound(): Promise<SoundFile | undefined> {
  const [file] = await pickFiles('audio/*,.wav,.mp3,.m4a,.flac,.ogg,.oga,.opus', false);
  return file && { name: file.name, sizeBytes: file.size, read: () => Promise.resolve(file) };
}

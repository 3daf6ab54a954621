import { pickFiles } from './browser-picker';
import type { ChosenFile } from './chosen-file';

/** Of any type: Safari on an iPad greys out the files of an ending that it does not know. */
export async function chooseFiles(): Promise<ChosenFile[]> {
  return (await pickFiles('', true)).map((file) => ({ name: file.name, sizeBytes: file.size, part: file }));
}

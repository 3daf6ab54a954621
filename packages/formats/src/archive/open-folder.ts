import { readdir, readFile, stat } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { FormatError } from '../shot-document.ts';
import { isLitter, MOST_FILES, quoted, treeOf, type FileTree, type TreeFile } from './file-tree.ts';

function diskFile(path: string, isLink: boolean): TreeFile {
  const refuse = (cause: unknown): never => {
    throw new FormatError(`${quoted(basename(path))} cannot be read.`, { cause });
  };
  return {
    isLink,
    size: () => stat(path).then(({ size }) => size, refuse),
    read: () => readFile(path).catch(refuse),
    onDisk: () => Promise.resolve(path),
  };
}

/** Lists a folder, and the folders in it down to `depth`, without reading a file. */
export async function openFolder(root: string, depth = Infinity): Promise<FileTree> {
  const files = new Map<string, TreeFile>();
  const folders = [''];
  for (const folder of folders) {
    const entries = await readdir(join(root, folder), { withFileTypes: true }).catch((cause: unknown) => {
      // One that is closed to us matters only if a file in it is named, which then is missing.
      if (folder !== '') return [];
      throw new FormatError(`The folder ${quoted(basename(root))} cannot be read.`, { cause });
    });
    for (const entry of entries) {
      const path = folder + entry.name;
      if (isLitter(path)) continue;
      if (entry.isDirectory() && path.split('/').length <= depth) folders.push(`${path}/`);
      else if (entry.isFile() || entry.isSymbolicLink()) {
        files.set(path, diskFile(join(root, path), entry.isSymbolicLink()));
      }
    }
    if (files.size + folders.length > MOST_FILES) {
      throw new FormatError(`An imported folder holds at most ${MOST_FILES} files.`);
    }
  }
  return treeOf(files);
}

/** Files that someone chose together, as if they lay in one folder. Of two with one name, each keeps its folder's. */
export function openFiles(paths: readonly string[]): FileTree {
  const distinct = [...new Set(paths)];
  const clash = new Set(distinct.map((path) => basename(path))).size < distinct.length;
  const nameOf = (path: string) => (clash ? `${basename(join(path, '..'))}/` : '') + basename(path);
  const files = new Map(distinct.map((path) => [nameOf(path), diskFile(path, false)]));
  if (files.size < distinct.length) throw new FormatError('Two of those files have the same name.');
  return treeOf(new Map([...files].filter(([name]) => !isLitter(name))));
}

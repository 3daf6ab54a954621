import { mostBytesToImport } from '@pegbar/model';
import { foldName } from '../file-names/index.ts';
import { FormatError } from '../shot-document.ts';

/** The files of a folder or a zip. It holds nothing open. */
export interface FileTree {
  /** With `/` between folders, and without what systems leave behind, such as `__MACOSX`. */
  readonly paths: readonly string[];
  /** The listed path that a name means, whatever its letter case and slashes. Refuses one that climbs out. */
  find(name: string): string | undefined;
  read(path: string, mostBytes: number): Promise<Buffer<ArrayBuffer>>;
  /** For a reader that needs a file on disk. One that has to be unpacked goes under `scratch`. */
  onDisk(path: string, scratch: string): Promise<string>;
}

export interface TreeFile {
  readonly isLink: boolean;
  size(): Promise<number>;
  read(): Promise<Buffer<ArrayBuffer>>;
  onDisk(scratch: string): Promise<string>;
}

/** Twenty layers for each of the most drawings that a shot has. */
export const MOST_FILES = 200_000;

const LITTER = /(^|\/)(__MACOSX|\.git|\.DS_Store|\._[^/]*|Thumbs\.db|desktop\.ini)(\/|$)/i;

export function isLitter(path: string): boolean {
  return LITTER.test(path);
}

/** A name from a file, cut short enough for a message. */
export function quoted(name: string): string {
  const plain = name.replace(/\p{Cc}/gu, ' ');
  return `“${plain.length > 100 ? `…${plain.slice(-100)}` : plain}”`;
}

export function sizeLabel(bytes: number): string {
  return bytes >= 2 ** 30 ? `${bytes / 2 ** 30} GB` : `${Math.round(bytes / 2 ** 20)} MB`;
}

export function requireImportableSize(name: string, bytes: number): void {
  const mostBytes = mostBytesToImport(name);
  if (bytes > mostBytes) {
    throw new FormatError(`Such a file is at most ${sizeLabel(mostBytes)}, and ${quoted(name)} is larger.`);
  }
}

export function insidePath(name: string): string {
  const parts = name.split(/[/\\]/);
  if (/^([/\\]|[a-z]:[/\\])/i.test(name) || parts.includes('..')) {
    throw new FormatError(`${quoted(name)} points outside its own folder.`);
  }
  return parts.filter((part) => part !== '' && part !== '.').join('/');
}

export function treeOf(files: ReadonlyMap<string, TreeFile>): FileTree {
  const paths = [...files.keys()];
  let byFoldedName: Map<string, string> | undefined;

  function listed(path: string): string | undefined {
    if (files.has(path)) return path;
    byFoldedName ??= new Map(paths.map((each) => [foldName(each), each]));
    return byFoldedName.get(foldName(path));
  }

  function find(name: string): string | undefined {
    const path = insidePath(name);
    // A link to a folder is listed as a file, and never entered.
    for (let part = path; part !== ''; part = part.slice(0, Math.max(0, part.lastIndexOf('/')))) {
      const found = listed(part);
      if (found === undefined) continue;
      if (files.get(found)!.isLink) {
        throw new FormatError(`${quoted(found)} is a link, which Pegbar does not follow.`);
      }
      return part === path ? found : undefined;
    }
    return undefined;
  }

  async function fileWithin(name: string, mostBytes: number): Promise<TreeFile> {
    const path = find(name);
    if (path === undefined) throw new FormatError(`${quoted(name)} is missing.`);
    const file = files.get(path)!;
    if ((await file.size()) > mostBytes) {
      throw new FormatError(`${quoted(name)} is larger than the limit of ${sizeLabel(mostBytes)}.`);
    }
    return file;
  }

  return {
    paths,
    find,
    read: async (path, mostBytes) => (await fileWithin(path, mostBytes)).read(),
    onDisk: async (path, scratch) => (await fileWithin(path, mostBytesToImport(path))).onDisk(scratch),
  };
}

/** One folder of a tree, as a tree. `folder` is empty, or ends in `/`. */
export function subtree(tree: FileTree, folder: string): FileTree {
  const whole = (name: string) => folder + insidePath(name);
  return {
    paths: tree.paths.filter((path) => path.startsWith(folder)).map((path) => path.slice(folder.length)),
    find: (name) => tree.find(whole(name))?.slice(folder.length),
    read: async (path, mostBytes) => tree.read(whole(path), mostBytes),
    onDisk: async (path, scratch) => tree.onDisk(whole(path), scratch),
  };
}

/** All but the last part of a path: empty, or ending in `/`. */
export function folderOf(path: string): string {
  return path.slice(0, path.lastIndexOf('/') + 1);
}

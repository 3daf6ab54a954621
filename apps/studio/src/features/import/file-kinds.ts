import { counted } from '@/ui/wording';

type Named = readonly { readonly name: string }[];

// The server tells a file by its content. Its name only decides what the app asks, and where it sends it.

const IMAGE = /\.(png|jpe?g|webp|gif|bmp|tiff?|avif|hei[cf]|tga)$/i;
const SHOT =
  /\/|\.(ps[db]|ora|pegbar|zip|xdts|json|apng|mp4|m4v|mov|mkv|webm|avi|mpe?g|m?2?ts|ogv|flv|wmv|mxf|3gp)$/i;
const LITTER = /(^|\/)(\.[^/]*|Thumbs\.db|desktop\.ini)$/i;

export const arePalettes = (files: Named) =>
  files.every(({ name }) => /\.(gpl|ase|aco|swatches|hex|txt)$/i.test(name));

export const areBrushes = (files: Named) => files.every(({ name }) => /\.(abr|gbr)$/i.test(name));

/** Something that could not be a layer. */
export const holdShot = (files: Named) => files.some(({ name }) => SHOT.test(name));

export function areSeveralImages(files: Named): boolean {
  const real = files.filter(({ name }) => !LITTER.test(name));
  return real.length > 1 && real.every(({ name }) => IMAGE.test(name));
}

/** Each becomes a shot in any case, and as a panel it gets a panel's length. */
export const areLayeredPanels = (files: Named) =>
  files.length > 1 && files.every(({ name }) => /\.(ps[db]|ora)$/i.test(name));

/** One GIF, or images whose names differ only in their numbers. */
export function mayBeFrames(files: Named): boolean {
  if (files.length === 1) return /\.gif$/i.test(files[0]!.name);
  return areSeveralImages(files) && new Set(files.map(({ name }) => name.replace(/\d+/g, '#'))).size === 1;
}

/** “walk.psd”, a folder's name, or "12 files". */
export function describeFiles(files: Named): string {
  const [first, ...others] = new Set(files.map(({ name }) => name.split('/')[0]));
  return others.length === 0 ? `“${first}”` : counted(files.length, 'file');
}

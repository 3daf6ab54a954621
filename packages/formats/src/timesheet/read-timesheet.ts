import { cutFramesSchema } from '@pegbar/model';
import { z } from 'zod';
import { quoted } from '../archive/index.ts';
import { requireRoomForSequences } from '../holds/index.ts';
import { anyCaseObject, decodeText, listOf, parseJson, parseWith } from '../json-text/index.ts';
import { FormatError, type Loss } from '../shot-document.ts';
import { BLANK, FIELDS, FIRST_LINE } from './xdts.ts';

export interface Track {
  readonly name: string;
  /** They fill the sheet from its first frame to its last. No cel is a blank. */
  readonly exposures: readonly { readonly cel: string | undefined; readonly frames: number }[];
}

export interface Timesheet {
  readonly frames: number;
  /** Bottom first. Their names may repeat. */
  readonly tracks: readonly Track[];
  readonly losses: readonly Loss[];
}

const HEADING = new RegExp(`^\\s*${FIRST_LINE.replaceAll(' ', '\\s+')}`, 'i');
const text = z.union([z.string(), z.number()]).transform((value) => String(value).trim());
const list = <Shape extends z.ZodRawShape>(shape: Shape) => listOf(anyCaseObject(shape));

const changesSchema = list({
  frame: z.int(),
  data: list({ id: z.int().default(0), values: listOf(text) }),
});
const sheetSchema = anyCaseObject({
  timeTables: list({
    duration: cutFramesSchema,
    timeTableHeaders: list({ fieldId: z.int(), names: listOf(text) }),
    fields: list({ fieldId: z.int(), tracks: list({ trackNo: z.int().min(0), frames: changesSchema }) }),
  }),
});

export function isTimesheet(start: Uint8Array): boolean {
  return HEADING.test(decodeText(start));
}

/** A change before the first frame decides what that frame shows. One after the last decides nothing. */
function exposuresOf(changes: z.output<typeof changesSchema>, duration: number): Track['exposures'] {
  const exposures = [];
  let [cel, since]: [string | undefined, number] = [undefined, 0];
  for (const { frame, data } of changes.toSorted((a, b) => a.frame - b.frame)) {
    const value = data.find(({ id }) => id === 0)?.values[0];
    const isBlank = value?.toUpperCase() === BLANK;
    // The other symbols are marks for an in-between, and keep the cel.
    if (frame >= duration || !value || (!isBlank && /^SYMBOL_/i.test(value))) continue;
    const next = isBlank ? undefined : value;
    if (next === cel) continue;
    if (frame > since) exposures.push({ cel, frames: frame - since });
    [cel, since] = [next, Math.max(0, frame)];
  }
  return [...exposures, { cel, frames: duration - since }];
}

export function readTimesheet(bytes: Uint8Array, fileName: string): Timesheet {
  const [whole, where] = [decodeText(bytes), quoted(fileName)];
  if (!HEADING.test(whole))
    throw new FormatError(`${where} is not an XDTS timesheet: its first line is another.`);
  // Its line ends stay, so that a message names the right line.
  const json = parseJson(
    whole.replace(HEADING, (heading) => heading.replace(/[^\n]/g, '')),
    where,
  );
  const [table, ...others] = parseWith(sheetSchema, json, where).timeTables;
  const tracksIn = (field: number) => table?.fields.find(({ fieldId }) => fieldId === field)?.tracks ?? [];
  if (!table || tracksIn(FIELDS.cels).length === 0) throw new FormatError(`${where} has no track of cels.`);
  requireRoomForSequences(tracksIn(FIELDS.cels).length);

  const names = table.timeTableHeaders.find(({ fieldId }) => fieldId === FIELDS.cels)?.names ?? [];
  const tracks = tracksIn(FIELDS.cels)
    .toSorted((a, b) => a.trackNo - b.trackNo)
    .map(({ trackNo, frames }) => ({
      name: names[trackNo] || `Track ${trackNo + 1}`,
      exposures: exposuresOf(frames, table.duration),
    }));
  const has = (field: number) => tracksIn(field).some(({ frames }) => frames.length > 0);
  const messages = [
    has(FIELDS.dialogue) && 'Its dialogue is left out.',
    has(FIELDS.camera) && 'Its camera instructions are left out.',
    others.length > 0 && `Only the first of its ${others.length + 1} timelines is read.`,
  ];
  const losses = messages.flatMap((message) => (message ? [{ where: fileName, message }] : []));
  return { frames: table.duration, tracks, losses };
}

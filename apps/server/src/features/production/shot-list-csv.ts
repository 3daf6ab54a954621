import { STAGE_NAMES, STATUS_NAMES, type Shot, type TeamMember } from '@pegbar/model';
import { stringify } from 'csv-stringify/sync';

/** What a spreadsheet would turn into a number, a date or a truth value, such as the shot names 010 and 1-2. */
const CONVERTED = /^(?:[\s.,$£€(]*\d[\d\s.,:/%)-]*(?:e[+-]?\d+)?|true|false)$/i;

/** An apostrophe marks a cell as text. The library adds one before a formula. */
const asText = (typed: string) => (CONVERTED.test(typed) ? `'${typed}` : typed);

export function shotListCsv(shots: readonly Shot[], team: readonly TeamMember[]): string {
  const names = new Map(team.map(({ userId, displayName }) => [userId, displayName]));
  const header = ['Number', 'Shot', 'Stage', 'Status', 'Assignee', 'Due', 'Frames', 'Seconds', 'Brief'];
  const rows = shots.map((shot) => [
    shot.position + 1,
    asText(shot.name),
    STAGE_NAMES[shot.stage],
    STATUS_NAMES[shot.status],
    asText(names.get(shot.assigneeId ?? '') ?? ''),
    shot.dueDate ?? '',
    shot.frameCount,
    Number((shot.frameCount / shot.fps).toFixed(2)),
    asText(shot.brief),
  ]);
  // Without the byte order mark, Excel reads the file in the system's old code page.
  return stringify([header, ...rows], {
    bom: true,
    escape_formulas: true,
    quoted_string: true,
    record_delimiter: 'windows',
  });
}

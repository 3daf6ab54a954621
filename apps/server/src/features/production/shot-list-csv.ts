import { STAGE_NAMES, STATUS_NAMES, type Shot, type TeamMember } from '@pegbar/model';
import { stringify } from 'csv-stringify/sync';

/** The words that may stand in a date, a time or a number. */
const NUMBER_WORDS = /(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*|[ap]m|(?<=\d)[et]/gi;

/** Whether a spreadsheet would turn it into a number, a date or a truth value, such as 010, 1-2 and March 5. */
function isConverted(typed: string): boolean {
  return (
    /^(?:true|false)$/i.test(typed) || (/\d/.test(typed) && !/\p{L}/u.test(typed.replace(NUMBER_WORDS, '')))
  );
}

/** A tab at its end keeps a cell as text, and does not show. The library puts an apostrophe before a formula. */
const asText = (typed: string) => (isConverted(typed) ? `${typed}\t` : typed);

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

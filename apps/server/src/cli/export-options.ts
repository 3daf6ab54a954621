import type { Command } from 'commander';

export interface ExportFlags {
  readonly out: string;
  readonly format?: string;
  readonly frames?: string;
  readonly transparent?: boolean;
  readonly burnIn?: boolean;
  readonly guides?: boolean;
  readonly bySequence?: boolean;
  readonly movies?: string;
}

/** What `render` and `export` share. */
export function addExportOptions(command: Command): Command {
  return command
    .requiredOption(
      '--out <path>',
      'its ending picks the format: .mp4, .mov, .gif, .png, .psd, .ora or .pegbar; a / gets numbered PNGs',
    )
    .option('--frames <range>', 'such as 49-72, or 49; counted from 1')
    .option('--transparent', 'leave out the white paper')
    .option('--burn-in', "write the shot's name and the frame on each frame")
    .option('--guides', 'include guide sequences')
    .option('--by-sequence', 'numbered PNGs in one folder a sequence')
    .option('--format <name>', 'for a folder: compositing (cels, XDTS, WAV) or editing (movies, OTIO)')
    .option('--movies <format>', 'for editing: mp4 or mov');
}

import { Command } from 'commander';
import { Painters } from '../features/rendering/painting/painters.ts';
import { addExportOptions } from './export-options.ts';
import type { RenderFlags } from './render-input.ts';

async function render(inputs: string[], flags: RenderFlags): Promise<void> {
  // The threads start while the rest of the code loads.
  const painters = new Painters({ fonts: flags.burnIn ?? false });
  painters.warmUp();
  try {
    const { renderInput } = await import('./render-input.ts');
    await renderInput(inputs, flags, painters);
  } finally {
    await painters.close();
  }
}

export const renderCommand = addExportOptions(new Command('render'))
  .description('render anything that can be imported as a shot, with no server')
  .argument('<input...>', 'a shot folder, a .pegbar, PSD, OpenRaster or XDTS file, images, a GIF or a video')
  .option('--audio <file>', 'a sound that starts at frame 1')
  .action(render);

import type { StrokeEngine } from '@pegbar/paint';
import type { Platform } from '../platform.ts';
import type { StrokeToolName, ToolSettings } from '../tools/tool-settings.ts';
import { BrushPictures } from './brush-pictures.ts';
import { CustomTips } from './custom-tips.ts';
import { followUser } from './follow-user.ts';
import { PreviewPad } from './preview-pad.ts';

export type { StrokeToolName } from '../tools/tool-settings.ts';
export * from './brush-choices.ts';
export type { BrushSubject } from './brush-pictures.ts';

/** A signed-in person's tips, and what the Brush panel shows of their brushes. */
export function openBrushLibrary(platform: Platform, strokes: StrokeEngine, settings: ToolSettings) {
  const tips = new CustomTips(platform, strokes, settings);
  const pictures = new BrushPictures(platform, strokes, tips);
  const following = followUser(platform, settings, tips);
  return {
    tips,
    pictures,
    resume: following.resume,
    newPad: (tool: StrokeToolName) => new PreviewPad({ platform, strokes, settings, tips }, tool),
    dispose(): void {
      following.stop();
      pictures.dispose();
      tips.dispose();
    },
  };
}

import { GlobalFonts, type Canvas } from '@napi-rs/canvas';
import type { Rect, Size } from '@pegbar/render/compositor';
import { createRequire } from 'node:module';
import type { BurnIn } from './picture.ts';

const FAMILY = 'Pegbar burn-in';
/** As a share of the frame's height, or of its width at 16:9 if that is less. */
const TEXT_SIZE = 1 / 30;
const SMALLEST_TEXT_PX = 8;

function layoutIn({ width, height }: Size) {
  const textPx = Math.max(SMALLEST_TEXT_PX, Math.round(Math.min(height, (width * 9) / 16) * TEXT_SIZE));
  const margin = Math.round(textPx / 2);
  const boxHeight = textPx + margin;
  return { textPx, margin, boxHeight, top: height - margin - boxHeight };
}

/** The part of a frame that a burn-in can change. */
export function burnInStrip(frame: Size): Rect {
  const { top, boxHeight } = layoutIn(frame);
  return { x: 0, y: top, width: frame.width, height: boxHeight };
}

/** The shot's name in the bottom left corner, and the frame in the right one. The system's fonts fill in for Inter. */
export function drawBurnIn(canvas: Canvas, size: Size, { name, frame }: BurnIn): void {
  if (!GlobalFonts.has(FAMILY)) {
    const font = createRequire(import.meta.url).resolve(
      '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf',
    );
    GlobalFonts.registerFromPath(font, FAMILY);
  }
  const { textPx, margin, boxHeight, top } = layoutIn(size);
  const context = canvas.getContext('2d');

  function label(text: string, x: number, textWidth: number) {
    context.save();
    context.beginPath();
    // Marks can be piled on a letter without end, and must not climb into the picture.
    context.rect(x, top, textWidth + 2 * margin, boxHeight);
    context.clip();
    context.fillStyle = '#000000b3';
    context.fill();
    context.fillStyle = '#ffffff';
    context.fillText(text, x + margin + textWidth / 2, top + boxHeight / 2, textWidth);
    context.restore();
  }

  context.save();
  context.font = `${textPx}px "${FAMILY}", sans-serif`;
  context.textAlign = 'center';
  context.textBaseline = 'middle';
  const widthOf = (text: string) => Math.ceil(context.measureText(text).width);
  const digits = String(frame).padStart(4, '0');
  // Each digit gets the room of the widest, so that the box stands still.
  const digitsWidth = digits.length * widthOf('4');
  const digitsLeft = size.width - digitsWidth - 3 * margin;
  label(digits, digitsLeft, digitsWidth);
  const plainName = name.replace(/\p{Cc}/gu, ' ');
  const nameWidth = Math.min(widthOf(plainName), digitsLeft - 4 * margin);
  if (nameWidth > 0) label(plainName, margin, nameWidth);
  context.restore();
}

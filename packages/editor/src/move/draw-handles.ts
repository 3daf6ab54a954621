import { PaintStyle, type Point, type SkiaApi } from '@pegbar/render';
import type { SkCanvas } from '@shopify/react-native-skia';
import { withPath } from '../selection/selection.ts';
import type { Handle } from './handles.ts';

const ACCENT = '#FFB02E';
const ON_ACCENT = '#1A1200';
const SCALE_RADIUS = 5;
const KNOB_RADIUS = 12;
const ARROWS = [
  [1, 0],
  [-1, 0],
  [0, 1],
  [0, -1],
] as const;

export function drawHandles(
  skia: SkiaApi,
  canvas: SkCanvas,
  corners: readonly Point[],
  handles: readonly Handle[],
): void {
  const [line, fill] = [skia.Paint(), skia.Paint()];
  line.setStyle(PaintStyle.Stroke);
  line.setStrokeWidth(1.5);
  line.setColor(skia.Color(ACCENT));
  withPath(skia, corners, (path) => canvas.drawPath(path, line));

  line.setColor(skia.Color(ON_ACCENT));
  for (const { role, at } of handles) {
    const { x, y } = at;
    fill.setColor(skia.Color(role === 'scale' ? '#FFFFFF' : ACCENT));
    canvas.drawCircle(x, y, role === 'scale' ? SCALE_RADIUS : KNOB_RADIUS, fill);
    if (role === 'scale') canvas.drawCircle(x, y, SCALE_RADIUS, line);
    if (role === 'turn') {
      canvas.drawArc({ x: x - 5, y: y - 5, width: 10, height: 10 }, 10, 300, false, line);
      canvas.drawLine(x + 4.5, y - 6, x + 4.5, y - 2, line);
      canvas.drawLine(x + 0.5, y - 2, x + 5.25, y - 2, line);
    }
    if (role === 'move') {
      for (const [dx, dy] of ARROWS) {
        const [tipX, tipY] = [x + 8 * dx, y + 8 * dy];
        canvas.drawLine(x, y, tipX, tipY, line);
        canvas.drawLine(tipX, tipY, tipX - 2.5 * (dx + dy), tipY - 2.5 * (dy + dx), line);
        canvas.drawLine(tipX, tipY, tipX - 2.5 * (dx - dy), tipY - 2.5 * (dy - dx), line);
      }
    }
  }
  line.dispose();
  fill.dispose();
}

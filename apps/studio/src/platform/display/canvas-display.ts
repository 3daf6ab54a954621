import { JsiSkCanvas } from '@shopify/react-native-skia/lib/module/skia/web/JsiSkCanvas';
import type { DisplayViewProps } from './display-props';
import { borrowCanvas, giveBack } from './gpu-canvas';

const AFTER_LOSS_MS = 500;

/**
 * Fills an element with a canvas, and draws straight on its WebGL surface. The library's own view shows a picture
 * one frame late, polls on every frame, and tags its sRGB pixels as Display P3.
 */
export function showIn(
  host: HTMLElement,
  onDisplay: DisplayViewProps['onDisplay'],
  onLost: () => void,
): () => void {
  const borrowed = borrowCanvas();
  const { element } = borrowed;
  Object.assign(element.style, { display: 'block', width: '100%', height: '100%' });
  host.append(element);

  const sizes = new ResizeObserver(() => {
    const pixelRatio = window.devicePixelRatio;
    const width = Math.round(element.clientWidth * pixelRatio);
    const height = Math.round(element.clientHeight * pixelRatio);
    onDisplay({
      pixelRatio,
      label: (frame) => (host.dataset.frame = String(frame ?? '')),
      draw(paint, imageBytes = 0) {
        const target = width > 0 && height > 0 ? borrowed.surfaceFor(width, height, imageBytes) : null;
        if (!target) return;
        const canvas = target.getCanvas();
        canvas.clear(CanvasKit.TRANSPARENT);
        const saved = canvas.save();
        canvas.scale(pixelRatio, pixelRatio);
        paint(new JsiSkCanvas(CanvasKit, canvas));
        canvas.restoreToCount(saved);
        target.flush();
      },
    });
  });
  sizes.observe(element);

  let lossTimer: number | undefined;
  const noteLoss = () => {
    onDisplay(undefined);
    lossTimer = window.setTimeout(onLost, AFTER_LOSS_MS);
  };
  element.addEventListener('webglcontextlost', noteLoss);

  return () => {
    window.clearTimeout(lossTimer);
    element.removeEventListener('webglcontextlost', noteLoss);
    sizes.disconnect();
    onDisplay(undefined);
    giveBack(borrowed);
  };
}

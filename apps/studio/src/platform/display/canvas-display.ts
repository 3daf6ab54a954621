import { JsiSkCanvas } from '@shopify/react-native-skia/lib/module/skia/web/JsiSkCanvas';
import type { Surface } from 'canvaskit-wasm';
import type { DisplayViewProps } from './display-props';

/** Textures of layers that are no longer in use are dropped beyond this. */
const GPU_CACHE_BYTES = 96 * 1024 * 1024;
const AFTER_LOSS_MS = 500;

/**
 * Draws straight on the element's WebGL surface. The library's own view shows a picture one frame late,
 * polls on every frame, and tags its sRGB pixels as Display P3.
 */
export function showOnCanvas(
  element: HTMLCanvasElement,
  onDisplay: DisplayViewProps['onDisplay'],
  onLost: () => void,
) {
  const handle = CanvasKit.GetWebGLContext(element, { antialias: 0, depth: 0 });
  const gpu = handle ? CanvasKit.MakeWebGLContext(handle) : null;
  gpu?.setResourceCacheLimitBytes(GPU_CACHE_BYTES);
  let surface: Surface | null = null;

  /** Resizing clears the element, so it waits until there is something to draw. */
  function surfaceOfSize(width: number, height: number): Surface | null {
    if (surface && element.width === width && element.height === height) return surface;
    surface?.dispose();
    Object.assign(element, { width, height });
    surface = gpu
      ? CanvasKit.MakeOnScreenGLSurface(gpu, width, height, CanvasKit.ColorSpace.SRGB)
      : CanvasKit.MakeSWCanvasSurface(element);
    return surface;
  }

  const sizes = new ResizeObserver(() => {
    const pixelRatio = window.devicePixelRatio;
    const width = Math.round(element.clientWidth * pixelRatio);
    const height = Math.round(element.clientHeight * pixelRatio);
    onDisplay({
      pixelRatio,
      label: (frame) => (element.dataset.frame = String(frame ?? '')),
      draw(paint) {
        const target = width > 0 && height > 0 ? surfaceOfSize(width, height) : null;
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
    surface?.dispose();
    if (!gpu) return;
    gpu.releaseResourcesAndAbandonContext();
    gpu.delete();
    CanvasKit.deleteContext(handle);
    // A browser allows sixteen, and would not free this one until it is collected.
    element.getContext('webgl2')?.getExtension('WEBGL_lose_context')?.loseContext();
  };
}

import type { Surface } from 'canvaskit-wasm';

/** Beside a picture's images and their mipmaps, Skia needs room for wet ink and for groups, which are screen-sized. */
const INK_BYTES = 16 * 1024 * 1024;
const GROUP_BUFFERS = 4;

/** A canvas element with Skia on it: by WebGL, or on the CPU where the browser has none. */
class GpuCanvas {
  readonly element = document.createElement('canvas');
  readonly #handle = CanvasKit.GetWebGLContext(this.element, { antialias: 0, depth: 0 });
  readonly #gpu = this.#handle ? CanvasKit.MakeWebGLContext(this.#handle) : null;
  #surface: Surface | null = null;

  get isLost(): boolean {
    return this.#gpu !== null && this.element.getContext('webgl2')?.isContextLost() === true;
  }

  /** Resizing clears the element, so call it only when there is something to draw. */
  surfaceFor(width: number, height: number, imageBytes: number): Surface | null {
    const { element } = this;
    this.#gpu?.setResourceCacheLimitBytes(
      Math.ceil((4 / 3) * imageBytes) + INK_BYTES + GROUP_BUFFERS * 4 * width * height,
    );
    if (this.#surface && element.width === width && element.height === height) return this.#surface;
    this.#surface?.dispose();
    if (element.width !== width) element.width = width;
    if (element.height !== height) element.height = height;
    this.#surface = this.#gpu
      ? CanvasKit.MakeOnScreenGLSurface(this.#gpu, width, height, CanvasKit.ColorSpace.SRGB)
      : CanvasKit.MakeSWCanvasSurface(element);
    return this.#surface;
  }

  /** Gives up its picture and its textures, and keeps its compiled shaders. */
  empty(): void {
    this.#surface?.getCanvas().clear(CanvasKit.TRANSPARENT);
    this.#surface?.flush();
    this.#surface?.dispose();
    this.#surface = null;
    this.#gpu?.setResourceCacheLimitBytes(0);
  }

  dispose(): void {
    this.#surface?.dispose();
    this.#gpu?.releaseResourcesAndAbandonContext();
    this.#gpu?.delete();
    CanvasKit.deleteContext(this.#handle);
  }
}

// A context and its shaders are slow to make, and a browser allows only sixteen. So each is used again.
const spare: GpuCanvas[] = [];

export function borrowCanvas(): GpuCanvas {
  const canvas = spare.pop() ?? new GpuCanvas();
  if (!canvas.isLost) return canvas;
  canvas.dispose();
  return spare.length > 0 ? borrowCanvas() : new GpuCanvas();
}

export function giveBack(canvas: GpuCanvas): void {
  canvas.element.remove();
  if (canvas.isLost) return canvas.dispose();
  canvas.empty();
  spare.push(canvas);
}

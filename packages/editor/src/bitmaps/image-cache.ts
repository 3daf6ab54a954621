import type { SkImage } from '@shopify/react-native-skia';

export const bytesOf = (image: SkImage) => image.width() * image.height() * 4;

/** Decoded bitmaps within a byte budget. The least recently used go first, but never one that is in use. */
export class ImageCache {
  readonly #images = new Map<string, SkImage>();
  readonly #budgetBytes: number;
  readonly #isInUse: (key: string) => boolean;
  #bytes = 0;

  constructor(budgetBytes: number, isInUse: (key: string) => boolean) {
    this.#budgetBytes = budgetBytes;
    this.#isInUse = isInUse;
  }

  has(key: string): boolean {
    return this.#images.has(key);
  }

  get(key: string): SkImage | undefined {
    const image = this.#images.get(key);
    if (image) {
      this.#images.delete(key);
      this.#images.set(key, image);
    }
    return image;
  }

  /** The cache owns the image from now on. */
  add(key: string, image: SkImage): void {
    this.delete(key);
    this.#bytes += bytesOf(image);
    for (const old of this.#images.keys()) {
      if (this.#bytes <= this.#budgetBytes) break;
      if (!this.#isInUse(old)) this.delete(old);
    }
    this.#images.set(key, image);
  }

  delete(key: string): void {
    const image = this.#images.get(key);
    if (!image) return;
    this.#images.delete(key);
    this.#bytes -= bytesOf(image);
    image.dispose();
  }

  clear(): void {
    for (const key of this.#images.keys()) this.delete(key);
  }
}

import type { LayerNode, Picture } from '@pegbar/model';
import type { BitmapImages, ImageClaim } from '../bitmaps/bitmap-images.ts';

/** When someone saves a layer that is on screen, its old picture stays until the new one has loaded. */
export class HeldPictures {
  readonly #images: BitmapImages;
  readonly #claim: ImageClaim;
  #shown = new Map<string, Picture>();
  #wanted = 0;

  constructor(images: BitmapImages, onLoaded: () => void) {
    this.#images = images;
    this.#claim = images.claim('screen', onLoaded);
  }

  /** Call it for each frame, with the layers in sight. Gives those that must show an older picture, by id. */
  among(layers: readonly LayerNode[], mayHold: boolean): Map<string, Picture> {
    const statusOf = ({ bitmapKey }: Picture) => this.#images.statusOf(bitmapKey === null ? [] : [bitmapKey]);
    const held = new Map<string, Picture>();
    const wanted: string[] = [];
    for (const layer of mayHold ? layers : []) {
      const old = this.#shown.get(layer.id);
      if (!old || layer.bitmapKey === null || old.bitmapKey === layer.bitmapKey) continue;
      if (statusOf(layer) !== 'loading' || statusOf(old) !== 'loaded') continue;
      held.set(layer.id, old);
      wanted.push(layer.bitmapKey);
    }
    this.#shown = new Map(layers.map((layer) => [layer.id, held.get(layer.id) ?? layer]));
    if (wanted.length + this.#wanted > 0) this.#claim.want(wanted);
    this.#wanted = wanted.length;
    return held;
  }

  dispose(): void {
    this.#claim.release();
  }
}

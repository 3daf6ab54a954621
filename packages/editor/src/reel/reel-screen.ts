import type { Graphics } from '@pegbar/render';
import { bytesOf } from '../bitmaps/image-cache.ts';
import type { Display } from '../screen/screen.ts';
import { drawPictures, type Arrangement } from './draw-pictures.ts';
import type { Showing } from './moments.ts';
import type { Pictures } from './pictures.ts';

/** Shows every lane's picture of one frame, or goes on showing the last: the lanes are never out of step. */
export class ReelScreen {
  readonly #graphics: Graphics;
  readonly #pictures: Pictures;
  #display: Display | undefined;
  #arrangement: Arrangement = { areas: [] };
  #shown: readonly Showing[] = [];
  #shownFrame: number | undefined;

  constructor(graphics: Graphics, pictures: Pictures) {
    this.#graphics = graphics;
    this.#pictures = pictures;
  }

  get shown(): readonly Showing[] {
    return this.#shown;
  }

  /** Also call it when the display has been resized. */
  readonly showOn = (display: Display | undefined): void => {
    this.#display = display;
    this.#draw();
  };

  arrange(arrangement: Arrangement): void {
    this.#arrangement = arrangement;
    this.#draw();
  }

  /** Says whether it could. */
  show(frame: number, lanes: readonly Showing[]): boolean {
    if (!lanes.every(this.#pictures.imageOf)) return false;
    const isShown = lanes.every(({ picture }, i) => picture === this.#shown[i]?.picture);
    this.#shown = lanes;
    this.#shownFrame = frame;
    if (isShown) this.#display?.label?.(frame);
    else this.#draw();
    return true;
  }

  #draw(): void {
    const display = this.#display;
    const images = this.#shown.flatMap((lane) => this.#pictures.imageOf(lane) ?? []);
    display?.label?.(this.#shownFrame);
    display?.draw(
      (canvas) => drawPictures(this.#graphics.skia, canvas, images, this.#arrangement, display.pixelRatio),
      images.reduce((sum, image) => sum + bytesOf(image), 0),
    );
  }
}

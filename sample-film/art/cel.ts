import type { Rect } from '@pegbar/render';
import type { Layer } from '../film-file.ts';
import { bearing, plus, type Spot } from './geometry.ts';
import { PALETTE } from './palette.ts';
import { Sheet } from './sheet.ts';

type Outline = readonly Spot[];

/** A character's layers, painted together from the back to the front. */
export class Cel {
  readonly rough: Sheet;
  readonly colour: Sheet;
  readonly shade: Sheet;
  readonly line: Sheet;
  readonly #lineWidth: number;
  readonly #toLight: Spot;

  /** `toLight` is as long as the shade is deep. */
  constructor(area: Rect, lineWidth: number, toLight: Spot) {
    this.rough = new Sheet(area);
    this.colour = new Sheet(area);
    this.shade = new Sheet(area);
    this.line = new Sheet(area);
    this.#lineWidth = lineWidth;
    this.#toLight = toLight;
  }

  /** Shapes with one line around them all, which hide what is behind. The line is heavier underneath. */
  part(outlines: readonly Outline[], hex: string, shadeDepth = 0.5): void {
    for (const outline of outlines) {
      const pressure = (_: number, i: number) => {
        const heading = bearing(outline.at(i - 2)!, outline[(i + 2) % outline.length]!);
        return 0.78 - 0.22 * Math.cos(((heading - 20) * Math.PI) / 180);
      };
      this.line.stroke(outline, PALETTE.Line, { brush: 'Ink', width: 2 * this.#lineWidth, pressure });
      this.colour.fill(outline, hex);
      this.colour.stroke(outline, hex, { brush: 'Ink', width: 3, pressure: () => 1 });
      this.shade.fill(outline, PALETTE.Shade);
    }
    for (const outline of outlines) this.line.erase(outline);
    const [x, y] = this.#toLight;
    for (const outline of outlines) {
      const lit = outline.map((spot) => plus(spot, [x * shadeDepth, y * shadeDepth]));
      for (const each of outlines) this.shade.within(each, () => this.shade.erase(lit));
    }
  }

  ink(path: Outline, weight = 1): void {
    this.line.stroke(path, PALETTE.Line, { brush: 'Ink', width: weight * this.#lineWidth });
  }

  /** Twice over, as a searching hand does. */
  sketch(path: Outline): void {
    for (const pass of [0, 1]) {
      const loose = path.map((spot, i) =>
        plus(spot, [3 * Math.sin(i / 7 + 2 * pass), 3 * Math.cos(i / 9 + 4 * pass)]),
      );
      this.rough.stroke(loose, '#3D8BFD', { brush: 'Pencil', width: 4 - pass });
    }
  }

  /** Only a key keeps its rough. */
  async layers(withRough: boolean): Promise<Layer[]> {
    const rough = await this.rough.picture(16);
    return [
      ...(withRough ? [{ name: 'Rough', visible: false, ...rough }] : []),
      { name: 'Colour', ...(await this.colour.picture(16)) },
      {
        name: 'Shade',
        clipped: true,
        blendMode: 'multiply',
        opacity: 0.45,
        ...(await this.shade.picture(16)),
      },
      { name: 'Line', ...(await this.line.picture(16)) },
    ];
  }
}

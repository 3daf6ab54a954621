import { FillInk, type Fill, type FillStyle } from '@pegbar/paint';
import { distanceBetween, type Point } from '@pegbar/render';
import type { Editing } from '../editing/editing.ts';
import type { PaintTarget } from '../editing/paint-target.ts';
import { fillScene, keysOfScene } from './fill-scene.ts';
import type { FillSource } from './fill-settings.ts';
import { startFill, type FillView } from './start-fill.ts';

const NOT_LOADED = 'The artwork has not loaded yet, so nothing was filled. Try again when it shows.';
const NOTHING_AROUND = 'Nothing out here holds a fill. Draw an outline first, or lasso the area.';

/** The path of one drag, and the ink that fills the regions along it. */
export function fillTrail(
  editing: Editing,
  view: FillView,
  target: PaintTarget,
  source: FillSource,
  style: FillStyle,
  first: Point,
) {
  const { graphics, images } = editing;
  const ink = new FillInk(graphics.skia);
  const path = [first];
  /** Kept for as long as the pictures that it read stay the same. */
  let work: { readonly sceneId: string; readonly fill: Fill; pointsDone: number } | undefined;
  let isDisposed = false;
  const sceneNow = () => fillScene(editing, target, source);

  function forget(): void {
    work = undefined;
    ink.show(undefined);
  }

  return {
    ink,

    /** A pixel at a time, so that a quick drag misses no narrow region. */
    extendTo(to: Point): void {
      const from = path.at(-1)!;
      const steps = Math.ceil(distanceBetween(from, to));
      for (let step = 1; step <= steps; step++) {
        const share = step / steps;
        path.push({ x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share });
      }
    },

    needs: (): string[] => {
      const scene = sceneNow();
      return isDisposed || typeof scene === 'string' ? [] : keysOfScene(scene);
    },

    /** Brings the ink up to the end of the path, or empties it and says why. */
    catchUp(): string | undefined {
      if (isDisposed) return undefined;
      const scene = sceneNow();
      const sceneId = JSON.stringify(scene);
      if (work?.sceneId !== sceneId) {
        forget();
        if (typeof scene === 'string') return scene;
        if (images.statusOf(keysOfScene(scene)) !== 'loaded') return NOT_LOADED;
        work = { sceneId, fill: startFill(editing, view, scene, style, first).fill, pointsDone: 1 };
        ink.show(work.fill);
      }
      const { fill } = work;
      for (; work.pointsDone < path.length; work.pointsDone++) {
        if (fill.add(path[work.pointsDone]!)) ink.show(fill);
      }
      if (!fill.bounds && view.showsStage) return NOTHING_AROUND;
      const isLockedOut = style.isAlphaLocked && fill.bounds && !fill.hasMetPaint;
      return isLockedOut
        ? `“${target.layer.name}” has alpha lock on, and no paint there to fill.`
        : undefined;
    },

    dispose(): void {
      isDisposed = true;
      forget();
    },
  };
}

import { IDENTITY, placementAt, placeOfNote, type Note } from '@pegbar/model';
import { compose, drawWithSkia } from '@pegbar/render';
import type { Display } from '../screen/screen.ts';
import type { Workspace } from '../workspace.ts';
import { drawOverSteps } from './draw-overs.ts';
import { shotAsItIs } from './note-draft.ts';

interface Shown {
  readonly shotId: string;
  readonly frame: number;
  readonly notes: readonly Note[];
  /** The display's, in points. It lies exactly over the frame. */
  readonly width: number;
}

/** For draw-overs alone, over a frame that something else shows. Gives what shows them on a display, until stopped. */
export async function loadFrameDrawOvers(workspace: Workspace, { shotId, frame, notes, width }: Shown) {
  const { images, platform } = workspace;
  const { shot, content } = await shotAsItIs(workspace, { shotId, frame, isFromServer: true });
  const scale = width / shot.width;
  const steps = notes.flatMap((note) => {
    const { sequence } = placeOfNote(note, content);
    const placement = sequence ? placementAt(content, sequence, frame, shot).transform : IDENTITY;
    return drawOverSteps(note, compose([scale, 0, 0, scale, 0, 0], placement), 1);
  });
  return (display: Display) => {
    const draw = () =>
      display.draw((canvas) =>
        drawWithSkia(platform.graphics.skia, canvas, steps, { imageOf: (key) => images.get(key) }),
      );
    const claim = images.claim('screen', draw);
    claim.want(notes.flatMap(({ drawOver }) => drawOver?.key ?? []));
    draw();
    return () => claim.release();
  };
}

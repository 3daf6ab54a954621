import { LIMITS } from './limits.ts';
import { IDENTITY, type Transform } from './picture.ts';
import { motionOf, REST_POSE, type Easing, type Key, type Motion, type Pose } from './records/motion.ts';

/** Takes pixels to where they lie in the frame, and says how strongly they show. */
export interface Placement {
  readonly transform: Transform;
  readonly opacity: number;
}

interface FrameSize {
  readonly width: number;
  readonly height: number;
}

interface Filmed {
  readonly camera?: readonly Key[] | undefined;
}

/** How far along the way to the next key, at a share `t` of the time. */
const PROGRESS: Record<Easing, (t: number) => number> = {
  hold: () => 0,
  linear: (t) => t,
  eased: (t) => t * t * (3 - 2 * t),
  easeIn: (t) => t * t,
  easeOut: (t) => t * (2 - t),
};

/** The first key stands for all the frames before it, and the last for all after. */
export function poseAt(keys: readonly Key[] | undefined, frame: number): Pose {
  if (!keys?.length) return REST_POSE;
  let [low, high] = [0, keys.length - 1];
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (keys[middle]!.frame <= frame) low = middle;
    else high = middle - 1;
  }
  const [from, to = from] = [keys[low]!, keys[low + 1]];
  const isBetween = from.frame < frame && frame < to.frame;
  const progress = isBetween ? PROGRESS[from.easing]((frame - from.frame) / (to.frame - from.frame)) : 0;
  const mixed = (field: keyof Pose) => from[field] + (to[field] - from[field]) * progress;
  return {
    x: mixed('x'),
    y: mixed('y'),
    scale: mixed('scale'),
    rotation: mixed('rotation'),
    opacity: mixed('opacity'),
  };
}

/** Drops the dust of floating point, so that a whole pixel or a quarter turn is exact, and drawn sharp. */
const tidy = (value: number) => Math.round(value * 1e9) / 1e9 + 0;

function scaledTurn(scale: number, degrees: number) {
  const radians = (degrees * Math.PI) / 180;
  return [scale * Math.cos(radians), scale * Math.sin(radians)] as const;
}

/**
 * Where a sequence's pixels lie in the frame: moved by its own keys, then seen through the camera. Every picture of
 * a shot is placed by this. The opacity is that of its keys alone, because the camera fades the frame as a whole.
 */
export function placementAt(
  { camera }: Filmed,
  sequence: Partial<Motion>,
  frame: number,
  { width, height }: FrameSize,
): Placement {
  if (!camera?.length && !sequence.keys?.length) return { transform: IDENTITY, opacity: 1 };
  const { keys, parallax, pivot } = motionOf(sequence);
  const [own, eye] = [poseAt(keys, frame), poseAt(camera, frame)];
  // Distance lessens a pan and a zoom. A roll turns near and far alike, unless it is pinned to the frame.
  const roll = parallax === 0 ? 0 : -eye.rotation;
  // Within a key's own range, or it could shrink to nothing, from where no point can be traced back.
  const zoom = Math.max(1 / LIMITS.keyScale, Math.min(eye.scale ** parallax, LIMITS.keyScale));
  const [p, q] = scaledTurn(zoom, roll);
  const [a, b] = scaledTurn(zoom * own.scale, roll + own.rotation);
  // The pivot: where it is drawn, and where it has gone as measured from the camera's aim.
  const [drawnX, drawnY] = [width / 2 + pivot.x, height / 2 + pivot.y];
  const [x, y] = [pivot.x + own.x - eye.x * parallax, pivot.y + own.y - eye.y * parallax];
  const e = width / 2 + p * x - q * y - (a * drawnX - b * drawnY);
  const f = height / 2 + q * x + p * y - (b * drawnX + a * drawnY);
  return { transform: [tidy(a), tidy(b), tidy(-b), tidy(a), tidy(e), tidy(f)], opacity: tidy(own.opacity) };
}

/** Where the stage lies in the frame. The opacity fades the whole picture, down to the bare paper. */
export function cameraAt(shot: Filmed, frame: number, size: FrameSize): Placement {
  const { transform } = placementAt(shot, {}, frame, size);
  return { transform, opacity: tidy(poseAt(shot.camera, frame).opacity) };
}

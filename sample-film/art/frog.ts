import type { Layer } from '../film-file.ts';
import { Cel } from './cel.ts';
import { SITTING, type Pose } from './frog-pose.ts';
import {
  along,
  bearing,
  between,
  blob,
  curve,
  joint,
  oval,
  plus,
  spots,
  times,
  towards,
  tube,
  turned,
  type Spot,
} from './geometry.ts';
import { PALETTE } from './palette.ts';

const BODY = spots('-34,-70 20,-78 68,-62 93,-26 88,14 80,50 42,80 -30,82 -76,56 -82,6 -66,-42');
const BELLY_TO_GROUND = 84;
const EYES = [
  { centre: [-10, -80], radius: 33 },
  { centre: [56, -80], radius: 29 },
] as const;

/** The near one and the far one. Planted feet count from the ground, and all else from the body's middle. */
const ANKLES = {
  planted: spots('-56,-5 66,-10'),
  trailing: spots('-128,128 -62,150'),
  tucked: spots('-64,88 50,84'),
  reaching: spots('-4,150 76,134'),
};
const TOES = { planted: [172, 2], trailing: [135, 118], tucked: [130, 60], reaching: [40, 10] };
const HANDS = {
  down: spots('-2,78 56,77'),
  back: spots('-40,70 70,70'),
  forward: spots('36,56 118,36'),
  out: spots('-108,34 128,16'),
  up: spots('-112,4 128,-22'),
};

const isFlungWide = (arms: Pose['arms']) => arms === 'out' || arms === 'up';

/** Takes the frog's own units to the sheet: those that move with its body, and those that stay on the ground. */
function rigOf({ at, stretch, axis, tilt, swell, legs }: Pose, ground: Spot, scale: number) {
  const onGround = (spot: Spot) => plus(ground, times(spot, scale));
  const middle = plus(at, [0, -BELLY_TO_GROUND * swell * (legs === 'planted' ? stretch : 1)]);
  const onBody = (spot: Spot) => {
    const [x, y] = turned(times(spot, swell), tilt - axis);
    return onGround(plus(middle, turned([x / stretch ** 0.7, y * stretch], axis)));
  };
  return { onGround, onBody, body: (outline: readonly Spot[]) => outline.map(onBody), scale };
}
type Rig = ReturnType<typeof rigOf>;

function digits(from: Spot, degrees: number, length: number, spread: number, scale: number): Spot[][] {
  return [-spread, 0, spread].map((turn) =>
    tube(
      curve([from, towards(from, degrees + turn, length * scale)]),
      [6, 4, 5.5].map((radius) => radius * scale),
    ),
  );
}

function paintLeg(cel: Cel, { legs, at }: Pose, { onBody, onGround, scale }: Rig, side: 0 | 1): void {
  const hip = onBody(side ? [40, 56] : [-42, 56]);
  const ankle = (legs === 'planted' ? onGround : onBody)(ANKLES[legs][side]!);
  const isPushing = legs === 'planted' && at[1] < -30;
  const isBentLeft = !side && !isPushing && (legs === 'planted' || legs === 'tucked');
  const knee =
    isPushing || legs === 'trailing' || legs === 'reaching'
      ? joint(hip, ankle, 52 * scale, -1)
      : plus(between(hip, ankle, 0.5), times([isBentLeft ? -34 : 42, -30], scale));
  const sized = (radii: number[]) => radii.map((radius) => radius * scale);
  const [thigh, shin] = [
    tube(curve([hip, knee]), sized([23, 23, 15])),
    tube(curve([knee, ankle]), sized([15, 13, 7])),
  ];
  const foot = digits(ankle, TOES[legs][side]!, 38, 20, scale);
  if (legs === 'planted' && !isPushing) {
    const haunch = tube(curve([between(hip, ankle, 0.35), knee]), sized([20, 24, 19]));
    cel.part([haunch], PALETTE.Frog, 0.6);
    cel.part(foot, PALETTE.Frog, 0.25);
  } else {
    cel.part([thigh, shin, ...foot], PALETTE.Frog, side ? 0.9 : 0.5);
    if (!side) cel.line.erase(oval(onBody([-34, 44]), 27 * scale));
  }
  cel.sketch([...curve([hip, knee]), ...curve([knee, ankle])]);
}

function paintArm(cel: Cel, { arms, legs }: Pose, { onBody, onGround, scale }: Rig, side: 0 | 1): void {
  const shoulder = onBody(side ? [66, 30] : [isFlungWide(arms) ? -48 : -8, 34]);
  const isLeaning = arms === 'down' && legs === 'planted';
  const hand = isLeaning ? onGround([side ? 58 : 0, -10]) : onBody(HANDS[arms][side]!);
  const spine = curve([shoulder, joint(shoulder, hand, 20 * scale, side ? -1 : 1), hand]);
  const degrees = isLeaning ? 80 : bearing(spine.at(-4)!, hand);
  const fingers = digits(hand, degrees, isLeaning ? 15 : 16, isLeaning ? 62 : 44, scale * 0.85);
  cel.part([tube(spine, [10 * scale, 7.5 * scale, 6.5 * scale]), ...fingers], PALETTE.Frog, 0.3);
  if (!side || isLeaning) cel.line.erase(oval(between(shoulder, spine[3]!, -0.8), 15 * scale));
}

function paintScarfEnds(cel: Cel, { scarf: [degrees, curl] }: Pose, { onBody, scale }: Rig): void {
  for (const [length, turn] of [
    [78, -20],
    [104, 6],
  ] as const) {
    let spot = onBody([-80, -8]);
    const spine = along(16, (share) => {
      const heading = degrees + turn + curl * share + 16 * Math.sin(7 * share + degrees / 12);
      return (spot = towards(spot, heading, (length * scale) / 16));
    });
    const end = tube(
      spine,
      [7, 12, 14, 11, 1].map((radius) => radius * scale),
    );
    cel.part([end], PALETTE.Scarf, turn < 0 ? 1.2 : 0.4);
  }
}

function paintEye(cel: Cel, { lids, look, eyeSize }: Pose, { body }: Rig, side: 0 | 1): void {
  const { centre, radius } = EYES[side];
  const [r, lid] = [(radius - 9) * eyeSize, lids[side]];
  const near = (x: number, y: number) => plus(centre, [2 + x * r, y * r]);
  const across = (edges: number, middle: number) =>
    body(curve([near(-1, edges), near(0, middle), near(1, edges)]));
  if (lid === 'glad') return cel.ink(across(0.3, -0.35), 1.3);
  if (lid === 1) return cel.ink(across(0, 0.45), 1.3);

  const white = body(oval(near(0, 0), r, r * 1.06));
  const pupil = near(0.42 * look[0], 0.42 * look[1]);
  const pupilRadius = (0.5 * r) / eyeSize ** 4;
  cel.part([white], PALETTE.White, 0);
  cel.line.fill(body(oval(pupil, pupilRadius, 1.12 * pupilRadius)), PALETTE.Line);
  cel.line.erase(body(oval(plus(pupil, times([0.35, -0.42], pupilRadius)), 0.32 * pupilRadius)));
  if (lid === 0) return;
  const edge = across(2 * lid - 1, 2 * lid - 0.9);
  const cover = [...edge, ...body([near(1.2, -1.3), near(-1.2, -1.3)])];
  cel.line.within(white, () => (cel.line.erase(cover), cel.ink(edge, 1.1)));
  cel.colour.within(white, () => cel.colour.fill(cover, PALETTE.Spots));
}

function paintMouth(cel: Cel, { mouth, tongue }: Pose, { body, onBody, onGround, scale }: Rig): void {
  const lips = (list: string, weight = 1.15) => cel.ink(body(curve(spots(list))), weight);
  if (mouth === 'smile') lips('-12,-38 10,-25 46,-23 78,-36');
  if (mouth === 'flat') lips('0,-28 24,-31 52,-31 76,-30');
  if (mouth === 'full') {
    lips('20,-30 38,-33 58,-31');
    lips('16,-42 21,-31 15,-19', 0.9);
    lips('62,-42 57,-31 63,-21', 0.9);
  }
  if (mouth === 'round') cel.part([body(oval([40, -28], 9, 11))], PALETTE.Mouth, 0);
  if (mouth !== 'open') return;
  const gape = body(blob(spots('-4,-40 34,-39 74,-41 62,-18 36,-9 8,-18')));
  cel.part([gape], PALETTE.Mouth, 0);
  cel.colour.within(gape, () => cel.colour.fill(body(oval([32, -10], 22, 13)), PALETTE.Blush));
  if (!tongue) return;
  const [root, tip] = [onBody([38, -20]), onGround(tongue)];
  const sag = plus(between(root, tip, 0.5), [0, Math.max(0, 24 * scale - (tip[0] - root[0]) / 22)]);
  cel.part(
    [tube(curve([root, sag, tip]), [8 * scale, 4 * scale, 4.5 * scale]), oval(tip, 12 * scale)],
    PALETTE.Blush,
    0.2,
  );
}

function paintBody(cel: Cel, pose: Pose, { body, scale }: Rig): void {
  const outline = body(blob(BODY));
  const bumps = EYES.map(({ centre, radius }) => body(oval(centre, radius * pose.eyeSize)));
  const cheeks = pose.mouth === 'full' ? [body(oval([80, -30], 25, 22))] : [];
  cel.part([outline, ...bumps, ...cheeks], pose.isLit ? '#D3EC6C' : PALETTE.Frog, pose.isLit ? 0.5 : 1);
  const mark = (shape: Spot[], hex: string) =>
    cel.colour.within(outline, () => cel.colour.fill(body(shape), hex));
  mark(oval([34, 48], 52, 46), pose.isLit ? PALETTE.Light : PALETTE.Belly);
  if (pose.isLit) mark(oval([30, 50], 32, 26), PALETTE.White);
  for (const spot of [oval([-56, -42], 8, 6, -40), oval([-66, -24], 4.5), oval([-44, -56], 4)])
    mark(spot, PALETTE.Spots);
  mark(oval([-26, -32], pose.mouth === 'full' ? 17 : 13, pose.mouth === 'full' ? 12 : 8), PALETTE.Blush);
  for (const x of [28, 42]) cel.line.fill(body(oval([x, -50], 2.5 / Math.sqrt(scale))), PALETTE.Line);
  for (const shape of [
    outline,
    ...bumps,
    body(curve(spots('24,-112 40,-20 26,90'))),
    body(curve(spots('-86,-44 20,-28 100,-42'))),
  ])
    cel.sketch(shape);
}

/** Paints the frog in a pose, with `ground` under the place where it sits. */
export function paintFrog(
  change: Partial<Pose>,
  ground: Spot,
  scale: number,
  withRough: boolean,
): Promise<Layer[]> {
  const pose = { ...SITTING, ...change };
  const rig = rigOf(pose, ground, scale);
  const [x, y] = plus(rig.onBody([0, 0]), times([-240, -230], scale)).map(Math.round) as [number, number];
  const area = {
    x,
    y,
    width: Math.round((pose.tongue ? 640 : 480) * scale),
    height: Math.round(480 * scale),
  };
  const cel = new Cel(area, 4.2 * scale ** 0.7, times([15, -13], scale));
  const isLeaning = pose.arms === 'down' && pose.legs === 'planted';

  paintScarfEnds(cel, pose, rig);
  paintLeg(cel, pose, rig, 1);
  if (!isLeaning) paintArm(cel, pose, rig, 1);
  paintBody(cel, pose, rig);
  paintLeg(cel, pose, rig, 0);
  if (isLeaning) paintArm(cel, pose, rig, 1);
  if (!isFlungWide(pose.arms)) paintArm(cel, pose, rig, 0);
  const band = tube(curve(spots('-76,-8 -36,7 24,12 84,1')), [9, 11, 11, 8]);
  cel.part([rig.body(band)], PALETTE.Scarf, 0.45);
  cel.part([rig.body(oval([-80, -8], 13, 14))], PALETTE.Scarf, 0.4);
  if (isFlungWide(pose.arms)) paintArm(cel, pose, rig, 0);
  paintEye(cel, pose, rig, 1);
  paintEye(cel, pose, rig, 0);
  paintMouth(cel, pose, rig);
  return cel.layers(withRough);
}

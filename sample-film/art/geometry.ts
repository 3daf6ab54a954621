export type Spot = readonly [x: number, y: number];

export const plus = (a: Spot, b: Spot): Spot => [a[0] + b[0], a[1] + b[1]];
export const times = ([x, y]: Spot, factor: number): Spot => [x * factor, y * factor];
export const between = (a: Spot, b: Spot, share: number): Spot => plus(times(a, 1 - share), times(b, share));
const distance = (a: Spot, b: Spot) => Math.hypot(b[0] - a[0], b[1] - a[1]);
export const bearing = (a: Spot, b: Spot) => (Math.atan2(b[1] - a[1], b[0] - a[0]) * 180) / Math.PI;

/** Clockwise, as all angles here are, from pointing right. */
export function turned([x, y]: Spot, degrees: number): Spot {
  const [cos, sin] = [Math.cos((degrees * Math.PI) / 180), Math.sin((degrees * Math.PI) / 180)];
  return [x * cos - y * sin, x * sin + y * cos];
}

export const towards = (from: Spot, degrees: number, length: number) =>
  plus(from, turned([length, 0], degrees));

/** Each gets its share of the way, from 0 to 1, and its index. */
export function along<Item>(count: number, make: (share: number, index: number) => Item): Item[] {
  return Array.from({ length: count }, (_, index) => make(index / Math.max(1, count - 1), index));
}

export function oval(centre: Spot, rx: number, ry = rx, degrees = 0): Spot[] {
  return along(41, (share) => {
    const [x, y] = turned([1, 0], 360 * share);
    return plus(centre, turned([x * rx, y * ry], degrees));
  });
}

const STEPS_IN_SPAN = 10;

function spline(spans: number, spotAt: (index: number) => Spot): Spot[] {
  return along(spans * STEPS_IN_SPAN + 1, (share) => {
    const span = Math.floor(share * spans);
    const t = share * spans - span;
    const catmullRom = [
      -t * (1 - t) ** 2,
      3 * t ** 3 - 5 * t ** 2 + 2,
      -3 * t ** 3 + 4 * t ** 2 + t,
      t ** 3 - t ** 2,
    ];
    return catmullRom.map((weight, i) => times(spotAt(span + i - 1), weight / 2)).reduce(plus);
  });
}

/** SVG's way to list points: "0,0 10,-4". */
export function spots(list: string): Spot[] {
  return list.split(' ').map((pair) => pair.split(',').map(Number) as [number, number]);
}

export function curve(through: readonly Spot[]): Spot[] {
  return spline(through.length - 1, (i) => through[Math.max(0, Math.min(i, through.length - 1))]!);
}

export function blob(through: readonly Spot[]): Spot[] {
  return spline(through.length, (i) => through.at(i % through.length)!);
}

/** The outline of a limb or a leaf, with round ends. `radii` are spread evenly over its spine. */
export function tube(spine: readonly Spot[], radii: readonly number[]): Spot[] {
  const profile = curve(radii.map((radius) => [radius, 0]));
  const last = spine.length - 1;
  const edge = (i: number, degrees: number) => {
    const heading = bearing(spine[Math.max(0, i - 1)]!, spine[Math.min(last, i + 1)]!);
    return towards(spine[i]!, heading + degrees, profile[Math.round((i / last) * (profile.length - 1))]![0]);
  };
  return [
    ...spine.map((_, i) => edge(i, -90)),
    ...along(7, (share) => edge(last, -70 + 140 * share)),
    ...spine.map((_, i) => edge(last - i, 90)),
    ...along(7, (share) => edge(0, 110 + 140 * share)),
    edge(0, -90),
  ];
}

/** Where two bones of one length meet. `side` is 1 or -1. */
export function joint(from: Spot, to: Spot, bone: number, side: number): Spot {
  const bend = Math.sqrt(Math.max(bone ** 2 - (distance(from, to) / 2) ** 2, 36));
  return towards(between(from, to, 0.5), bearing(from, to) + 90 * side, bend);
}

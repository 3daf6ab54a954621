import type { Point } from '@pegbar/render';
import { useRef } from 'react';
import { Image, StyleSheet, View, type ViewStyle } from 'react-native';
import { DragArea } from '@/ui/drag-area';
import { Slider } from '@/ui/slider';
import { colors, radius, space } from '@/ui/tokens';
import { HUE, pureHue } from './channels';
import { Gradient } from './gradient';
import { DISC, hueAt, pointOfHue, SQUARE } from './picker-geometry';
import { discVeil, hueWheel, squareVeil } from './picker-pictures';
import { useShade } from './picker-state';
import { withHsv, withHue } from './shade';

const KNOB = 22;
/** The circle's parts, as shares of its radius. */
const RING_INSIDE = 0.77;
const DISC_RADIUS = 0.7;

const scaled = ({ x, y }: Point, factor: number) => ({ x: x * factor, y: y * factor });
const percent = (fraction: number) => `${100 * fraction}%` as const;

/** Dragging sets the colour as it goes, so there is nothing left to do at the end. */
const UNTIL_LIFTED = { onDrop: () => undefined, onCancel: () => undefined };

function centred({ x, y, width, height }: Point & { width: number; height: number }): Point {
  return { x: (2 * x) / width - 1, y: (2 * y) / height - 1 };
}

function Knob({ at, color }: { at: Point; color: string }) {
  const place = { left: percent((at.x + 1) / 2), top: percent((at.y + 1) / 2) };
  return <View style={[styles.knob, place, { backgroundColor: color }]} />;
}

interface PictureProps {
  source: { uri: string };
  /** The hue that shows through it. */
  hue?: number;
  style: ViewStyle;
}

function Picture({ source, hue, style }: PictureProps) {
  const borderRadius = style.borderRadius ?? radius.round;
  return (
    <View style={[styles.part, style]}>
      {hue !== undefined && (
        <View style={[styles.backing, { borderRadius, backgroundColor: pureHue(hue) }]} />
      )}
      <Image source={source} fadeDuration={0} resizeMode="stretch" style={styles.image} />
    </View>
  );
}

/** Saturation and value in a square, with the hue beside it. */
export function SquarePicker({ height }: { height: number }) {
  const [shade, setShade] = useShade();
  return (
    <View style={[styles.row, { height }]}>
      <DragArea
        {...UNTIL_LIFTED}
        accessible
        role="img"
        aria-label="Square picker"
        onDrag={(point) => setShade(withHsv(shade, SQUARE.hsvAt(centred(point))))}
        style={styles.squareArea}
      >
        <Picture source={squareVeil()} hue={shade.hue} style={styles.square} />
        <Knob at={SQUARE.pointOf(shade.hsv)} color={shade.hex} />
      </DragArea>
      <Slider
        vertical
        label="Spectrum"
        max={HUE.max}
        step={1}
        value={shade.hue}
        onChange={(hue) => setShade(withHue(shade, hue))}
        track={<Gradient vertical stops={HUE.stops(shade)} />}
      />
    </View>
  );
}

/** A ring of hues, around a disc of saturation and value. */
export function CirclePicker({ height }: { height: number }) {
  const [shade, setShade] = useShade();
  const holdsRing = useRef(false);
  return (
    <DragArea
      {...UNTIL_LIFTED}
      accessible
      role="img"
      aria-label="Circle picker"
      onDrag={(drag) => {
        const point = centred(drag);
        if (drag.first) holdsRing.current = Math.hypot(point.x, point.y) > RING_INSIDE;
        if (holdsRing.current) setShade(withHue(shade, hueAt(point)));
        else setShade(withHsv(shade, DISC.hsvAt(scaled(point, 1 / DISC_RADIUS))));
      }}
      style={[styles.circleArea, { width: height, height }]}
    >
      <Picture source={hueWheel()} style={styles.wheel} />
      <View style={[styles.part, styles.hole]} />
      <Picture source={discVeil()} hue={shade.hue} style={styles.disc} />
      <Knob at={scaled(pointOfHue(shade.hue), (1 + RING_INSIDE) / 2)} color={pureHue(shade.hue)} />
      <Knob at={scaled(DISC.pointOf(shade.hsv), DISC_RADIUS)} color={shade.hex} />
    </DragArea>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm, marginRight: -space.md },
  squareArea: { flex: 1, cursor: 'pointer' },
  circleArea: { alignSelf: 'center', cursor: 'pointer' },
  part: { position: 'absolute', borderRadius: radius.round, overflow: 'hidden', pointerEvents: 'none' },
  // It stops short of the edge, where smoothing would leave a fringe of pure hue.
  backing: { position: 'absolute', inset: 1 },
  image: { width: '100%', height: '100%' },
  square: { inset: 0, borderRadius: radius.control },
  wheel: { inset: 0 },
  hole: { inset: percent((1 - RING_INSIDE) / 2), backgroundColor: colors.panel },
  disc: { inset: percent((1 - DISC_RADIUS) / 2) },
  knob: {
    position: 'absolute',
    width: KNOB,
    height: KNOB,
    margin: -KNOB / 2,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.paper,
    boxShadow: '0 0 3px #000000B0',
    pointerEvents: 'none',
  },
});

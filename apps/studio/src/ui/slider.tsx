import { useRef, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { DragArea } from './drag-area';
import { fractionOf, nudged, valueAt, type SliderRange } from './slider-range';
import { colors, DISABLED_OPACITY, radius, sizes } from './tokens';

/** The thumb's length along the track. Its centre stops half of this from each end. */
const THUMB = 20;

const PRESSES_BY_KEY: Record<string, number> = {
  ArrowUp: 1,
  ArrowRight: 1,
  ArrowDown: -1,
  ArrowLeft: -1,
  PageUp: 10,
  PageDown: -10,
  End: Infinity,
  Home: -Infinity,
};

interface SliderProps extends Partial<SliderRange> {
  label: string;
  /** In the caller's own units, which are also what a screen reader hears. The range is 0 to 1 by default. */
  value: number;
  onChange: (value: number) => void;
  /** Once for each drag or key press that changed the value. */
  onCommit?: (value: number) => void;
  /** Its maximum is at the top. Give it a height, or `flex`, in `style`. */
  vertical?: boolean;
  /** Fills a wider track in place of the accent bar, such as a gradient. */
  track?: ReactNode;
  ignoreTouch?: () => boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Slider(props: SliderProps) {
  const { label, value, onChange, onCommit, vertical, track, ignoreTouch, disabled, style } = props;
  const range = { min: props.min ?? 0, max: props.max ?? 1, step: props.step, scale: props.scale };
  const fraction = fractionOf(value, range);
  const drag = useRef({ from: value, latest: value, grabOffset: 0 });

  function dragTo(next: number) {
    if (next === drag.current.latest) return;
    drag.current.latest = next;
    onChange(next);
  }

  function nudge(presses: number) {
    const next = nudged(value, presses, range);
    if (disabled || next === value) return;
    onChange(next);
    onCommit?.(next);
  }

  const keys = {
    onKeyDown(event: Pick<KeyboardEvent, 'key' | 'preventDefault' | 'stopPropagation'>) {
      const presses = PRESSES_BY_KEY[event.key];
      if (presses === undefined) return;
      event.preventDefault();
      event.stopPropagation();
      nudge(presses);
    },
  };

  // Devices report only whole numbers, so a range of fractions is read as a percentage.
  const spoken = (number: number) => Math.round(range.max <= 1 ? number * 100 : number);
  const filled = `${fraction * 100}%` as const;
  const axis = vertical ? upright : level;

  return (
    <DragArea
      accessible
      role="slider"
      aria-label={label}
      aria-valuemin={spoken(range.min)}
      aria-valuemax={spoken(range.max)}
      aria-valuenow={spoken(value)}
      // Without it, iOS reads any value as a percentage of the range.
      aria-valuetext={`${spoken(value)}${range.max <= 1 ? '%' : ''}`}
      aria-disabled={disabled}
      {...{ 'aria-orientation': vertical ? 'vertical' : 'horizontal', ...keys }}
      tabIndex={disabled ? -1 : 0}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) => nudge(nativeEvent.actionName === 'increment' ? 1 : -1)}
      disabled={disabled}
      ignoreTouch={ignoreTouch}
      onDrag={({ x, y, width, height, first }) => {
        const travel = (vertical ? height : width) - THUMB;
        const along = (vertical ? height - y : x) - THUMB / 2;
        if (first) {
          // Taking hold of the thumb does not move it; a press elsewhere brings it there.
          const offset = along - fraction * travel;
          const onThumb = Math.abs(offset) <= THUMB / 2;
          drag.current = { from: value, latest: value, grabOffset: onThumb ? offset : 0 };
          if (onThumb) return;
        }
        dragTo(valueAt((along - drag.current.grabOffset) / travel, range));
      }}
      onDrop={() => {
        if (drag.current.latest !== drag.current.from) onCommit?.(drag.current.latest);
      }}
      onCancel={() => dragTo(drag.current.from)}
      style={[styles.area, axis.area, disabled && styles.disabled, style]}
    >
      <View style={[styles.travel, axis.travel]}>
        {track ? (
          <View style={[styles.track, axis.wideTrack]}>{track}</View>
        ) : (
          <View style={[styles.track, axis.track]}>
            <View style={[styles.fill, vertical ? { height: filled } : { width: filled, flex: 1 }]} />
          </View>
        )}
        <View style={[styles.thumb, axis.thumb, vertical ? { bottom: filled } : { left: filled }]} />
      </View>
    </DragArea>
  );
}

const styles = StyleSheet.create({
  area: { borderRadius: radius.control, cursor: 'pointer' },
  disabled: { opacity: DISABLED_OPACITY },
  travel: { flex: 1, pointerEvents: 'none' },
  track: { borderRadius: radius.round, overflow: 'hidden', backgroundColor: colors.track },
  fill: { backgroundColor: colors.accent },
  thumb: {
    position: 'absolute',
    borderRadius: radius.round,
    backgroundColor: colors.text,
    boxShadow: '0 1px 4px #00000080',
  },
});

const level = StyleSheet.create({
  area: { height: sizes.target, paddingHorizontal: THUMB / 2 },
  travel: { justifyContent: 'center' },
  track: { height: 4, marginHorizontal: -2 },
  wideTrack: { height: 12, marginHorizontal: -6 },
  thumb: { width: THUMB, height: THUMB, marginLeft: -THUMB / 2 },
});

const upright = StyleSheet.create({
  area: { width: sizes.target, paddingVertical: THUMB / 2 },
  travel: { alignItems: 'center' },
  track: { width: 6, flex: 1, marginVertical: -3, justifyContent: 'flex-end' },
  wideTrack: { width: 12, flex: 1, marginVertical: -6 },
  thumb: { width: 28, height: 14, marginBottom: -7 },
});

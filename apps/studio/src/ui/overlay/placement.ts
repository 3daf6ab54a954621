export interface Box {
  readonly x: number;
  readonly y: number;
  readonly width: number;
  readonly height: number;
}

/** With less room than this above and below a control, only a few rows of a menu would show. */
const CRAMPED_HEIGHT = 260;

/**
 * Where something of this size goes: below its anchor, or above it if that has the room,
 * and always inside `bounds`. It is centred on a control, and starts at a point. In a short window it may cover the control.
 */
export function placeBeside(anchor: Box, size: Pick<Box, 'width' | 'height'>, bounds: Box, gap: number) {
  const wantedLeft = anchor.width === 0 ? anchor.x : anchor.x + (anchor.width - size.width) / 2;
  const left = Math.max(bounds.x, Math.min(wantedLeft, bounds.x + bounds.width - size.width));
  const belowTop = anchor.y + anchor.height + gap;
  const roomBelow = bounds.y + bounds.height - belowTop;
  // The anchor may be under the keyboard, and so below the bounds.
  const roomAbove = Math.min(anchor.y - gap - bounds.y, bounds.height);
  const room = Math.max(roomAbove, roomBelow);
  if (anchor.width > 0 && room < CRAMPED_HEIGHT && size.height >= room - 1) {
    const top = Math.max(bounds.y, Math.min(belowTop, bounds.y + bounds.height - size.height));
    return { left, top, maxHeight: bounds.height };
  }
  // What exactly fills the room below was cut to fit it, and may do better above.
  if (size.height < roomBelow - 1 || roomBelow >= roomAbove)
    return { left, top: belowTop, maxHeight: roomBelow };
  return { left, top: bounds.y + Math.max(0, roomAbove - size.height), maxHeight: roomAbove };
}

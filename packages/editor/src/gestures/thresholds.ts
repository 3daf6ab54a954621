/** Fingers that land within this time of the first make one gesture. */
export const LAND_TOGETHER_MS = 250;

/** A tap is over sooner than this, and none of its fingers strays as far as this. */
export const TAP_MS = 400;
export const TAP_TRAVEL_PT = 12;

export const HOLD_MS = 500;

/** The share by which three fingers' spread must change to be a pinch. */
export const PINCH_SPREAD_CHANGE = 0.12;

export const SWIPE_PT = 80;

export const ROTATION_START_DEG = 3;

/** Touches are still taken for a palm this long after the pen lifts. */
export const PALM_AFTER_PEN_MS = 150;

/** A pointer that has said nothing for this long may have lifted unheard, so it blocks nothing. */
export const SILENT_POINTER_MS = 3000;

/** Among the device's small values, since gestures belong to the device and not to who is signed in. */
export const HINT_SHOWN_KEY = 'pegbar.gesture-hint-shown';

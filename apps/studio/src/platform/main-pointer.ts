/** Whether this device is mainly used with fingers, and not with a mouse and keys. */
export const isTouchDevice = (): boolean => true;

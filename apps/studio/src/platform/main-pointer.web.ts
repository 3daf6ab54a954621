export const isTouchDevice = (): boolean => matchMedia('(pointer: coarse)').matches;

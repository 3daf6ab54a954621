import type { Graphics } from '@pegbar/render';
import { graphics } from '@pegbar/render/testing';

const COLOR_MARKS = ['gAMA', 'cHRM', 'iCCP', 'ICC_PROFILE'];

/** Gives a file's stored numbers whatever its profile says, as Skia does on iOS and Android. */
export const profileBlindGraphics: Graphics = {
  ...graphics,
  decodeImage(bytes) {
    const unmarked = Buffer.from(bytes);
    const head = unmarked.subarray(0, unmarked.indexOf('IDAT') >>> 0);
    for (const mark of COLOR_MARKS) if (head.includes(mark)) head.write('xx', head.indexOf(mark));
    return graphics.decodeImage(unmarked);
  },
};

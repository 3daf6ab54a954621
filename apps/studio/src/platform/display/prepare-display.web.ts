import { borrowCanvas, giveBack } from './gpu-canvas';

/** After the first screen has been drawn, while the user is still choosing a shot. */
const AFTER_MS = 300;

let isPrepared = false;

export function prepareDisplay(): void {
  if (isPrepared) return;
  isPrepared = true;
  setTimeout(() => document.querySelector('canvas') ?? giveBack(borrowCanvas()), AFTER_MS);
}

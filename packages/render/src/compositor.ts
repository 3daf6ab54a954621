// All that an adapter needs. It loads no other package, so a thread that only draws starts quickly.

export * from './geometry.ts';
export * from './smoothing.ts';
export { bitmapKeysIn, stepsFingerprint, type BitmapStep, type DrawStep } from './steps/draw-step.ts';
export * from './steps/draw-steps.ts';
export type { Group, Mix, Operator, StepCanvas } from './steps/step-canvas.ts';

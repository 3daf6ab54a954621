/** Does ahead of time whatever makes the first display slow. A device has nothing to do. */
export function prepareDisplay(): void {}

/** "−2" or "+1" */
export const signedOffset = (offset: number) => `${offset < 0 ? '−' : '+'}${Math.abs(offset)}`;

/** "2 before" or "1 after" */
export const spokenOffset = (offset: number) => `${Math.abs(offset)} ${offset < 0 ? 'before' : 'after'}`;

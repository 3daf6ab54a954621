export const FIRST_LINE = 'exchangeDigitalTimeSheet Save Data';
export const VERSION = 5;
export const FIELDS = { cels: 0, dialogue: 3, camera: 5 } as const;
export const BLANK = 'SYMBOL_NULL_CELL';

export interface KeyPress {
  /** Such as `b`, `[`, `shift+enter`, `mod+z` or `arrowleft`. `mod` is Ctrl, or Command on a Mac. */
  readonly combo: string;
  readonly down: boolean;
}

/** While a modal layer is open, the screen gets no keys. */
export type KeyScope = 'screen' | 'modal';

/** The handler says whether it used the key. React Native reports no keys outside text fields. */
export function useHardwareKeys(_onKey: (press: KeyPress) => boolean, _scope?: KeyScope): void {}

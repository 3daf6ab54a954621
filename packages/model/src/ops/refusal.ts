export type RefusalReason =
  /** Something that the op names is not in the shot. */
  | 'missing'
  /** A layer no longer holds the picture that the op's author saw. */
  | 'repainted'
  /** Someone else is painting on a layer that the op would change. */
  | 'claimed'
  | 'limit'
  | 'invalid';

export class Refusal extends Error {
  readonly reason: RefusalReason;

  constructor(reason: RefusalReason, message: string) {
    super(message);
    this.reason = reason;
  }
}

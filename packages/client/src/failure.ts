/**
 * Something that did not work, with a code that the app words in the user's language. Codes are the
 * server's own, or `unreachable` when no proper answer came, or name a rule of the phone.
 */
export class Failure extends Error {
  readonly code: string;
  readonly status: number | null;

  constructor(code: string, message: string, status: number | null = null) {
    super(message);
    this.code = code;
    this.status = status;
  }
}

export const asFailure = (error: unknown): Failure =>
  error instanceof Failure ? error : new Failure('unexpected', error instanceof Error ? error.message : String(error));

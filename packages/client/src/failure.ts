/**
 * Something that did not work, with a code that the app words in the user's language. Codes are the
 * server's own, or `unreachable` when no proper answer came, or name a rule of the phone.
 */
export class Failure extends Error {
  readonly code: string;
  readonly status: number | null;
  /** What else the server said, or the values that its wording needs. */
  readonly detail: Record<string, unknown>;

  constructor(code: string, message: string, status: number | null = null, detail: Record<string, unknown> = {}) {
    super(message);
    this.code = code;
    this.status = status;
    this.detail = detail;
  }
}

/** SQLite, Android, iOS and browsers each word a full disk their own way, and give it no common code. */
const DISK_FULL = /disk is full|ENOSPC|no space|enough space|out of space|quota/i;

export function asFailure(error: unknown): Failure {
  if (error instanceof Failure) return error;
  return new Failure(
    DISK_FULL.test(String(error)) ? 'storage_full' : 'unexpected',
    error instanceof Error ? error.message : String(error),
  );
}

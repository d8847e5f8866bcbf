import { describeIssues } from '@field-service/domain';
import * as v from 'valibot';

/** An expected "no", with a cause that a person can act on. Anything else thrown is a fault of the server. */
export class Refusal extends Error {
  readonly status: number;
  readonly code: string;
  /** Further fields of the error reply, for a program that acts on the refusal or words it in another language. */
  readonly detail: Record<string, unknown>;

  constructor(status: number, code: string, message: string, detail: Record<string, unknown> = {}) {
    super(message);
    this.status = status;
    this.code = code;
    this.detail = detail;
  }
}

export function parseOrRefuse<Schema extends v.GenericSchema>(
  schema: Schema,
  input: unknown,
  subject?: string,
): v.InferOutput<Schema> {
  const parsed = v.safeParse(schema, input, { abortEarly: true });
  if (parsed.success) return parsed.output;
  const cause = describeIssues(parsed.issues);
  throw new Refusal(400, 'invalid', subject ? `${subject}: ${cause}` : cause);
}

import type { ErrorCode } from '@kilopost/domain';

/** A refusal that reaches the client as `{ code, message }` with the code's HTTP status. */
export class RequestError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

/** Also used for a record that the caller may not access, so that its existence stays hidden. */
export function createNotFoundError(
  fieldName: string,
  value: string,
): RequestError {
  return new RequestError('not_found', `${fieldName} ${value} was not found`);
}

import { en } from './locales/en';

/** Every error code is a key of the `errors` translations. */
export type ErrorCode = keyof typeof en.errors;
export type ErrorValues = Record<string, string | number>;

export interface FieldIssue {
  field: string;
  code: ErrorCode;
}

export function isErrorCode(value: unknown): value is ErrorCode {
  return typeof value === 'string' && Object.hasOwn(en.errors, value);
}

/** An expected refusal. `values` fills the placeholders of the translation for `code`. */
export class DomainError extends Error {
  readonly code: ErrorCode;
  readonly values: ErrorValues;

  constructor(code: ErrorCode, values: ErrorValues = {}, options?: ErrorOptions) {
    super(code, options);
    this.name = 'DomainError';
    this.code = code;
    this.values = values;
  }
}

export function toDomainError(error: unknown): DomainError {
  return error instanceof DomainError ? error : new DomainError('unexpected', {}, { cause: error });
}

/** Throws `code` as a `DomainError` unless it is null. */
export function assertNoError(code: ErrorCode | null): void {
  if (code !== null) throw new DomainError(code);
}

/** Throws the first of `issues` as a `DomainError`. */
export function assertNoIssues([issue]: FieldIssue[]): void {
  if (issue) throw new DomainError(issue.code, { field: issue.field });
}

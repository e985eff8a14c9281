import type { AxiosError } from 'axios';

import type { Schema } from './types';

export type FieldError = Schema<'FieldError'>;

type ErrorBody = Partial<Schema<'ValidationErrorBody'>>;

type ApiErrorDetails = {
  kind: 'network' | 'timeout' | 'canceled' | 'response';
  status?: number;
  code?: string;
  fieldErrors?: FieldError[];
  retryAfterSeconds?: number;
};

/** Every failed request rejects with this. `message` is for developers; see getErrorMessage. */
export class ApiError extends Error {
  readonly kind: ApiErrorDetails['kind'];
  readonly status?: number;
  readonly code?: string;
  readonly fieldErrors: FieldError[];
  readonly retryAfterSeconds?: number;

  constructor(message: string, details: ApiErrorDetails) {
    super(message);
    this.name = 'ApiError';
    this.kind = details.kind;
    this.status = details.status;
    this.code = details.code;
    this.fieldErrors = details.fieldErrors ?? [];
    this.retryAfterSeconds = details.retryAfterSeconds;
  }
}

const kindsByAxiosCode: Record<string, ApiError['kind']> = {
  ECONNABORTED: 'timeout',
  ETIMEDOUT: 'timeout',
  ERR_CANCELED: 'canceled',
};

export function parseApiError({ code = '', message, response }: AxiosError): ApiError {
  if (!response) {
    return new ApiError(message, { kind: kindsByAxiosCode[code] ?? 'network' });
  }
  // A proxy's error page has none of these fields.
  const body: ErrorBody = response.data ?? {};
  return new ApiError(body.message ?? message, {
    kind: 'response',
    status: response.status,
    code: body.code,
    fieldErrors: body.errors,
    retryAfterSeconds: Number(response.headers['retry-after']) || undefined,
  });
}

export function hasStatus(error: unknown, status: number): error is ApiError {
  return error instanceof ApiError && error.status === status;
}

export function isConnectionError(error: unknown): boolean {
  return error instanceof ApiError && (error.kind === 'network' || error.kind === 'timeout');
}

/** True when the same request can succeed later: no connection, or a 5xx response. */
export function isTransientError(error: unknown): boolean {
  return isConnectionError(error) || (error instanceof ApiError && (error.status ?? 0) >= 500);
}

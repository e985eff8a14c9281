import type { CustomTypeOptions } from 'i18next';

import { ApiError } from '@/api/ApiError';
import { formatNumber } from '@/utils/numbers';

import { i18n } from './i18n';

type Namespaces = CustomTypeOptions['resources'];

/** A key under `errors` in any namespace. */
export type ErrorCode = {
  [Name in keyof Namespaces]: Namespaces[Name] extends { errors: infer Errors }
    ? keyof Errors & string
    : never;
}[keyof Namespaces];

export type CodedError = { code: string; limit?: number | null };

const codesByStatus: Record<number, ErrorCode> = {
  401: 'unauthorized',
  403: 'forbidden',
  404: 'not_found',
  409: 'conflict',
  413: 'payload_too_large',
  422: 'validation_failed',
  429: 'rate_limited',
};

/** Codes arrive at run time, so the lookup is by string and covers every namespace. */
function findMessage(code: string | undefined, values: object): string | undefined {
  const key = `errors.${code}`;
  const namespace = Object.keys(i18n.store.data.en ?? {}).find((name) =>
    i18n.exists(`${name}:${key}`),
  );
  return namespace && i18n.t(`${namespace}:${key}`, { ...values, defaultValue: '' });
}

export function getFieldErrorMessage({ code, limit }: CodedError): string {
  const values = { limit: limit == null ? '' : formatNumber(limit) };
  return findMessage(code, values) ?? i18n.t('errors.invalid');
}

/** The sentence that a user sees for any thrown value, chosen by its `code`. */
export function getErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) {
    const code = error instanceof Error && 'code' in error ? String(error.code) : undefined;
    return findMessage(code, {}) ?? i18n.t('errors.unexpected');
  }
  if (error.kind !== 'response') return i18n.t(`errors.${error.kind}`);

  const values = { minutes: Math.ceil((error.retryAfterSeconds ?? 60) / 60) };
  return (
    findMessage(error.code, values) ??
    findMessage(codesByStatus[error.status ?? 0], values) ??
    i18n.t('errors.server')
  );
}

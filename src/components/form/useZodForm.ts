import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import { z } from 'zod/v3';

import { getFieldErrorMessage, type CodedError, type ErrorCode } from '@/i18n/errorMessages';

const lowerLimitCodes: Record<string, ErrorCode> = { string: 'too_short', array: 'too_few' };
const upperLimitCodes: Record<string, ErrorCode> = { string: 'too_long', array: 'too_many' };

/** Expresses a zod issue in the server's codes, so both share one translated sentence. */
function toFieldError(issue: z.ZodIssueOptionalMessage, value: unknown): CodedError {
  if (issue.code === 'custom' && issue.params)
    return { code: issue.params.code, limit: issue.params.limit };
  if (value == null || (typeof value === 'string' && value.trim() === ''))
    return { code: 'required' };

  switch (issue.code) {
    case 'too_small':
      return { code: lowerLimitCodes[issue.type] ?? 'too_small', limit: Number(issue.minimum) };
    case 'too_big':
      return { code: upperLimitCodes[issue.type] ?? 'too_large', limit: Number(issue.maximum) };
    case 'invalid_string':
      return { code: issue.validation === 'email' ? 'invalid_email' : 'invalid' };
    default:
      return { code: 'invalid' };
  }
}

z.setErrorMap((issue, { data }) => ({ message: getFieldErrorMessage(toFieldError(issue, data)) }));

/** The argument of `refine` or `addIssue` for a rule with its own sentence under `errors`. */
export function createIssue(
  code: ErrorCode,
  { path = [], limit }: { path?: (string | number)[]; limit?: number } = {},
) {
  return { code: z.ZodIssueCode.custom, path, params: { code, limit } };
}

/** A money or percent field is null while it is empty; this makes it required. */
export function requireNumber(schema: z.ZodNumber) {
  return z.union([z.number(), z.nan()]).nullable().pipe(schema);
}

export function useZodForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, z.ZodTypeDef, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
) {
  return useForm<Input, unknown, Output>({
    resolver: standardSchemaResolver(schema),
    defaultValues,
  });
}

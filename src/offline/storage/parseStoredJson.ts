import type { ZodType, ZodTypeDef } from 'zod/v3';

/** Returns undefined when `text` is missing, is not JSON, or does not match `schema`. */
export function parseStoredJson<Value>(
  schema: ZodType<Value, ZodTypeDef, unknown>,
  text: string | undefined,
): Value | undefined {
  if (text === undefined) return undefined;
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

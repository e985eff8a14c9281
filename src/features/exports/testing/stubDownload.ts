import type { paths } from '@/api/schema';
import { stubApi, type StubbedRequest } from '@/testing/stubApi';

/** Answers a file route with `text` as its bytes. stubApi's types cover JSON bodies only. */
export function stubDownload(
  method: 'get' | 'post',
  path: keyof paths,
  text = 'file bytes',
): StubbedRequest[] {
  return stubApi(method, path, new TextEncoder().encode(text).buffer as never);
}

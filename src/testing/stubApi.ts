import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import type { FieldError } from '@/api/ApiError';
import { apiClient } from '@/api/client';
import type { paths } from '@/api/schema';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';
type JsonBody<Response> = Response extends { content: { 'application/json': infer Body } }
  ? Body
  : undefined;
type SuccessBody<Operation> = Operation extends { responses: infer Responses }
  ? JsonBody<Responses[keyof Responses & (200 | 201 | 204)]>
  : never;

export type StubbedRequest = {
  url: string;
  params: unknown;
  body: unknown;
  authorization: unknown;
};

type Failure =
  | 'network'
  | 'timeout'
  | {
      status: number;
      code?: string;
      errors?: Partial<FieldError>[];
      retryAfterSeconds?: number;
    };

type Stub = {
  method: Method;
  pattern: RegExp;
  requests: StubbedRequest[];
  respond: (request: StubbedRequest, config: InternalAxiosRequestConfig) => unknown;
};

let stubs: Stub[] = [];

function addStub(method: Method, path: string, respond: Stub['respond']): StubbedRequest[] {
  const pattern = new RegExp(`^${path.replace(/\{[^}]+\}/g, '[^/]+')}$`);
  const requests: StubbedRequest[] = [];
  stubs.unshift({ method, pattern, requests, respond });
  return requests;
}

/**
 * Answers a route of the OpenAPI file; the latest stub for a route wins.
 * Returns the list that the route's requests are appended to.
 */
export function stubApi<Path extends keyof paths, Verb extends Method>(
  method: Verb,
  path: Path,
  body?:
    | SuccessBody<paths[Path][Verb]>
    | ((
        request: StubbedRequest,
      ) => SuccessBody<paths[Path][Verb]> | Promise<SuccessBody<paths[Path][Verb]>>),
): StubbedRequest[] {
  return addStub(method, path, (request) => (body instanceof Function ? body(request) : body));
}

export function stubApiFailure(
  method: Method,
  path: keyof paths,
  failure: Failure,
): StubbedRequest[] {
  return addStub(method, path, (_request, config) => {
    if (failure === 'network')
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    if (failure === 'timeout') throw new AxiosError('Timeout', AxiosError.ECONNABORTED, config);

    const { status, retryAfterSeconds, ...data } = failure;
    const headers = { 'retry-after': String(retryAfterSeconds ?? '') };
    const response = { status, statusText: '', data, headers, config };
    throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
  });
}

/** A route with no stub fails as an unreachable server does. */
async function answerRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
  const { method, url = '', params, data, headers } = config;
  const stub = stubs.find(
    (candidate) => candidate.method === method && candidate.pattern.test(url),
  );
  if (!stub) throw new AxiosError(`No stub for ${method} ${url}`, AxiosError.ERR_NETWORK, config);

  const body: unknown = typeof data === 'string' ? JSON.parse(data) : data;
  const request = { url, params, body, authorization: headers.Authorization };
  stub.requests.push(request);
  return {
    status: 200,
    statusText: '',
    data: await stub.respond(request, config),
    headers: {},
    config,
  };
}

export function resetApiStubs(): void {
  stubs = [];
  apiClient.defaults.adapter = answerRequest;
}

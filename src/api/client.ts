import axios, { isAxiosError } from 'axios';

import { expireSession } from '@/session/sessionExpiry';
import { useSessionStore } from '@/session/sessionStore';

import { parseApiError } from './ApiError';
import { API_BASE_URL } from './baseUrl';

const REQUEST_TIMEOUT_MS = 15_000;

export const apiClient = axios.create({
  baseURL: API_BASE_URL,
  timeout: REQUEST_TIMEOUT_MS,
  // FastAPI reads a list as repeated keys: status=a&status=b.
  paramsSerializer: { indexes: null },
});

function getSessionAuthorization(): string | null {
  const { token } = useSessionStore.getState();
  return token && `Bearer ${token}`;
}

apiClient.interceptors.request.use((config) => {
  // A queued request already carries its owner's token.
  config.headers.Authorization ??= getSessionAuthorization();
  return config;
});

apiClient.interceptors.response.use(undefined, (error: unknown) => {
  if (!isAxiosError(error)) throw error;

  // A late 401 for an earlier token must not end the current session.
  const authorization = error.config?.headers.Authorization;
  if (error.status === 401 && authorization && authorization === getSessionAuthorization()) {
    expireSession();
  }
  throw parseApiError(error);
});

import { API_BASE_URL } from './baseUrl';

/** Resolves a server path, such as `/files/...` or `/legal/terms`, to an absolute URL. */
export function getServerUrl(path: string): string {
  return `${API_BASE_URL}${path}`;
}

/** Resolves an app path, such as `/projects/<id>`, to a link that can be shared. */
export function getAppUrl(path: string): string {
  return getServerUrl(`/app${path}`);
}

/** The API server also serves the web version, except in development. */
export const API_BASE_URL = (process.env.EXPO_PUBLIC_API_URL || window.location.origin).replace(
  /\/$/,
  '',
);

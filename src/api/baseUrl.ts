/** `npm run dev` sets the address in development; app.config.ts requires it for a release. */
export const API_BASE_URL = (process.env.EXPO_PUBLIC_API_URL ?? '').replace(/\/$/, '');

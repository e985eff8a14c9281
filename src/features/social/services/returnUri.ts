import { makeRedirectUri } from 'expo-auth-session';

/** The URI to which the server relays the provider's answer. */
export function getReturnUri(): string {
  return makeRedirectUri({ native: 'tilik://sign-in-callback', path: 'sign-in-callback' });
}

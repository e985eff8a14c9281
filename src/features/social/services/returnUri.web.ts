import { maybeCompleteAuthSession } from 'expo-web-browser';

// In the popup, this hands the answer to the window that opened it, which then closes the popup.
maybeCompleteAuthSession();

/** The URI to which the server relays the provider's answer: the sign-in screen itself. */
export function getReturnUri(): string {
  return `${window.location.origin}/app/sign-in`;
}

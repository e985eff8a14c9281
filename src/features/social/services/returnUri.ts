/** The URI to which the server relays the provider's answer. */
export function getReturnUri(): string {
  return 'tilik://sign-in-callback';
}

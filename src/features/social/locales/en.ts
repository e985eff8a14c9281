export const en = {
  continueWith: 'Continue with {{provider}}',
  providers: { google: 'Google', facebook: 'Facebook', apple: 'Apple' },
  stillBrowsing: 'You can keep browsing as a visitor.',
  unavailable: 'Citizen sign-in is not available yet. You can still browse every project.',
  errors: {
    sign_in_refused: 'Sign-in was refused. Try again, or use another account.',
    provider_unavailable: 'The sign-in provider is not answering. Try again in a moment.',
    popup_blocked: 'Your browser blocked the sign-in window. Allow pop-ups, then try again.',
  },
};

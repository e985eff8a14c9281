export const en = {
  follow: 'Follow project',
  unfollow: 'Stop following project',
  followed: 'Following this project',
  unfollowed: 'No longer following',
  signInToFollow: 'Sign in to follow projects',
  share: 'Share project',
  linkCopied: 'Link copied',
  shareFailed: 'The link could not be shared.',
  errors: {},
};

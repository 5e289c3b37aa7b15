/** Each signs in like any member, with a code from the inbox. */
export const SAMPLE_ACCOUNTS = [
  {
    email: 'beginner@corklight.test',
    displayName: 'Sample beginner',
    description: 'A few tastings',
  },
];

export const en = {
  skip: 'Skip',
  next: 'Next',
  start: 'Open the map',
  position: 'Step {{number}} of {{total}}',
  slides: {
    map: {
      title: 'Every project, on one map',
      message:
        'See the roads, bridges and drains being built near you, what they cost and who builds them.',
    },
    progress: {
      title: 'Progress against the plan',
      message: 'The bar is the work done. The tick is where it should be today.',
    },
    report: {
      title: 'Report it, then follow it',
      message:
        'Send a photo of a damaged road or a flood, and see what the department does about it.',
    },
  },
};

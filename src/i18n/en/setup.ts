export const setup = {
  progress: '{{step}} of {{stepCount}}',
  continue: 'Continue',
  parents: {
    title: 'Who are the parents?',
    subtitle: 'Each gets a colour on the calendar.',
    privacy: 'Everything stays on this phone',
  },
  child: {
    title: 'Who is the plan for?',
    subtitle: 'You can add brothers and sisters later.',
  },
  rotation: {
    title: 'How are regular weeks shared?',
    subtitle: 'You can change this and add holidays later.',
    tonight: 'With {{name}} tonight',
    finish: 'Show my calendar',
  },
};

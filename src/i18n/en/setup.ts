export const setup = {
  progress: '{{step}} of {{stepCount}}',
  progressLabel: 'Step {{step}} of {{stepCount}}',
  continue: 'Continue',
  parents: {
    title: 'Who are the parents?',
    subtitle: 'Each gets a colour on the calendar.',
    privacy: 'Everything stays on this phone',
    restore: 'Restore from a backup',
  },
  child: {
    title: 'Who is the plan for?',
    subtitle: 'You can add brothers and sisters later.',
    birthDateHint: 'With a birth date, you can add the birthday to the plan in one tap.',
  },
  rotation: {
    title: 'How are regular weeks shared?',
    subtitle: 'You can change this and add holidays later.',
    finish: 'Show my calendar',
  },
};

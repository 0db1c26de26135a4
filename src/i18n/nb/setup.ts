import type { setup as english } from '../en/setup';

export const setup: typeof english = {
  progress: '{{step}} av {{stepCount}}',
  continue: 'Fortsett',
  parents: {
    title: 'Hvem er foreldrene?',
    subtitle: 'Hver får sin farge i kalenderen.',
    privacy: 'Alt blir på denne telefonen',
  },
  child: {
    title: 'Hvem gjelder planen?',
    subtitle: 'Du kan legge til søsken senere.',
  },
  rotation: {
    title: 'Hvordan deles vanlige uker?',
    subtitle: 'Du kan endre dette og legge til ferier senere.',
    tonight: 'Hos {{name}} i natt',
    finish: 'Vis kalenderen',
  },
};

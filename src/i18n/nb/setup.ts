import type { setup as english } from '../en/setup';

export const setup: typeof english = {
  progress: '{{step}} av {{stepCount}}',
  progressLabel: 'Trinn {{step}} av {{stepCount}}',
  continue: 'Fortsett',
  parents: {
    title: 'Hvem er foreldrene?',
    subtitle: 'Hver får sin farge i kalenderen.',
    privacy: 'Alt blir på denne telefonen',
    restore: 'Gjenopprett fra sikkerhetskopi',
  },
  child: {
    title: 'Hvem gjelder planen?',
    subtitle: 'Du kan legge til søsken senere.',
    birthDateHint: 'Med fødselsdato kan du legge bursdagen inn i planen med ett trykk.',
  },
  rotation: {
    title: 'Hvordan deles vanlige uker?',
    subtitle: 'Du kan endre dette og legge til ferier senere.',
    finish: 'Vis kalenderen',
  },
};

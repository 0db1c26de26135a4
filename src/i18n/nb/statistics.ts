import type { statistics as english } from '../en/statistics';

export const statistics: typeof english = {
  title: 'Statistikk over netter',
  link: 'Statistikk',
  exportReport: 'Eksporter en rapport for perioden',
  last12Months: 'Siste 12 måneder',
  last24Months: 'Siste 24 måneder',
  plannedCount: '{{count}} planlagt',
  actualNights: 'Faktiske netter',
  actualShare: 'Faktisk andel',
  plannedNights: 'Planlagte netter',
  plannedShare: 'Planlagt andel',
  nightsPerMonth: 'Netter per måned',
  weekendNights: 'Helgenetter',
  holidayNights: 'Ferienetter',
  handovers: 'Overleveringer til',
  longestStay: 'Lengste opphold, netter',
  details: 'Detaljer',
  detailsFootnote: 'Helgenetter er fredag og lørdag. Dagsamvær telles ikke.',
  byMonth: 'Måned for måned',
  earlierMonths: 'Tidligere måneder',
  laterMonths: 'Senere måneder',
  chartTop: '{{name}} (øverst)',
  chartBottom: '{{name}} (nederst)',
  includesFuture: 'Netter etter i dag telles slik de står i kalenderen.',
  disclaimer: 'Tallene teller netter. De sier ingenting om barnebidrag.',
  empty: {
    title: 'Ingen netter å telle',
    message:
      'Ingen har netter i denne perioden. Sett opp en samværsordning eller velg andre datoer.',
  },
};

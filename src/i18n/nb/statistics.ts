import type { statistics as english } from '../en/statistics';

export const statistics: typeof english = {
  title: 'Statistikk over netter',
  link: 'Statistikk',
  exportReport: 'Eksporter en rapport for perioden',
  plannedCount: '{{count}} planlagt',
  actualNights: 'Faktiske netter',
  actualShare: 'Faktisk andel',
  plannedNights: 'Planlagte netter',
  plannedShare: 'Planlagt andel',
  nightsPerMonth: 'Netter per måned',
  weekendNights: 'Helgenetter',
  holidayNights: 'Ferienetter',
  handovers: 'Overleveringer til denne forelderen',
  longestStay: 'Lengste opphold, netter',
  details: 'Detaljer',
  detailsFootnote:
    'Faktiske netter følger planen når det ikke er registrert avvik. Helgenetter er fredag og lørdag. Dagsamvær telles ikke.',
  byMonth: 'Måned for måned',
  earlierMonths: 'Tidligere måneder',
  laterMonths: 'Senere måneder',
  chartTop: '{{name}} (øverst)',
  chartBottom: '{{name}} (nederst)',
  beforePlan_one: 'Tar med {{count}} natt før {{date}}, som om samme plan gjaldt da.',
  beforePlan_other: 'Tar med {{count}} netter før {{date}}, som om samme plan gjaldt da.',
  future_one: '{{count}} natt i perioden ligger fram i tid.',
  future_other: '{{count}} netter i perioden ligger fram i tid.',
  disclaimer: 'Tallene viser antall netter. De sier ingenting om barnebidrag.',
  empty: {
    title: 'Ingen netter å telle',
    message:
      'Ingen har netter i denne perioden. Sett opp en samværsordning eller velg andre datoer.',
  },
};

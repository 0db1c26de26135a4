import type { exporting as english } from '../en/exporting';

export const exporting: typeof english = {
  title: 'Eksporter',
  document: 'Dokument',
  documents: {
    month: {
      name: 'Måneder',
      description: 'En PDF med én side per måned, inntil 12. Til skolen eller familien.',
    },
    year: {
      name: 'År',
      description: 'Hele året på én PDF-side, til kjøleskapet. Tydelig også i svart-hvitt.',
    },
    report: {
      name: 'Rapport',
      description: 'En PDF til mekling, med planlagte og faktiske netter og alle avvik.',
    },
    icalendar: {
      name: 'Mobilkalender',
      description:
        'En fil til kalenderappen din. Den er en kopi og oppdateres ikke. Importer den i en ny kalender, som du kan slette når planen endres.',
    },
    csv: {
      name: 'Regneark',
      description: 'En CSV-fil til Excel eller Numbers, med én rad per dato.',
    },
  },
  formats: {
    pdf: { create: 'Lag PDF', failed: 'Kunne ikke lage PDF, prøv igjen' },
    icalendar: { create: 'Lag kalenderfil', failed: 'Kunne ikke lage kalenderfilen, prøv igjen' },
    csv: { create: 'Lag regneark', failed: 'Kunne ikke lage regnearket, prøv igjen' },
  },
  creating: 'Lager filen …',
  changePeriod: 'Endre datoene over for å fortsette',
  year: 'År',
  timeWith: 'Samvær med',
  bothParents: 'Begge foreldre',
  includeLegend: 'Ta med fargeforklaring',
  includeDeviations: 'Ta med avvik',
  includeComments: 'Ta med kommentarer',
  includeNotes: 'Ta med notater',
  includeReminders: 'Påminnelse om overlevering',
  planOnlyHint: 'Av: PDF-en viser bare planen',
  reminderHint: 'Kl. {{time}} kvelden før',
  privateText: {
    none: 'Kommentarene og notatene dine blir ikke med',
    comments: 'Kommentarene dine til avvik blir med',
    notes: 'Notatene dine blir med',
    both: 'Kommentarene og notatene dine blir med',
  },
  noRotation: '{{name}} har ingen samværsordning ennå, så vanlige uker blir tomme.',
};

import type { visits as english } from '../en/visits';

export const visits: typeof english = {
  title: 'Dagsamvær',
  add: 'Legg til dagsamvær',
  footer: 'Dagsamvær vises i kalenderen og teller aldri som netter.',
  empty: {
    title: 'Ingen dagsamvær ennå',
    message: 'Legg til fast samvær uten overnatting, for eksempel middag hver onsdag.',
  },
  everyWeek: 'Hver {{weekday}}',
  everyOtherWeek: 'Annenhver {{weekday}}',
  form: {
    addTitle: 'Nytt dagsamvær',
    editTitle: 'Endre dagsamvær',
    parent: 'Hos',
    startDate: 'Første gang',
    interval: 'Gjentas',
    weekly: 'Ukentlig',
    everyOtherWeek: 'Annenhver uke',
    nextVisits: 'Neste samvær',
    skippedForHoliday: 'Utgår: {{holiday}}',
    skippedForStay: 'Allerede hos {{name}}',
    noVisits: 'Ingen samvær de neste 12 ukene.',
    footnote: 'Samværet utgår i ferier, og når barnet allerede er hos den forelderen.',
    stop: 'Avslutt fra {{date}}',
    stopTitle: 'Avslutte dette samværet?',
    stopMessage: 'Samvær før {{date}} blir stående i kalenderen.',
    stopConfirm: 'Avslutt samværet',
    remove: 'Slett fra alle datoer',
    removeTitle: 'Slette dette samværet?',
    removeMessage: '{{description}} hos {{name}} fjernes fra alle datoer.',
  },
};

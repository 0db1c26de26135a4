import type { notes as english } from '../en/notes';

export const notes: typeof english = {
  add: 'Nytt notat',
  search: 'Søk i notater',
  clearSearch: 'Tøm søket',
  empty: {
    title: 'Ingen notater ennå',
    message:
      'Hold oversikt over avtaler, skole og ting som skal pakkes. Notatene vises på riktig dag i kalenderen.',
    action: 'Skriv et notat',
  },
  noResults: {
    title: 'Ingen treff',
    message: 'Ingen notater om {{name}} inneholder «{{searchText}}». Prøv færre eller kortere ord.',
    action: 'Vis alle notater',
  },
  form: {
    editTitle: 'Endre notat',
    title: 'Tittel',
    body: 'Notat',
    date: 'Dato',
    recovered: 'Appen ble lukket før dette ble lagret. Her er det du hadde skrevet.',
    recoveredEdit:
      'Appen ble lukket før endringene ble lagret. Lagre dem, eller avbryt for å beholde notatet slik det var.',
    written: 'Skrevet {{date}} kl. {{time}}',
    edited: 'Sist endret {{date}} kl. {{time}}',
    delete: 'Slett notatet',
    deleteTitle: 'Slette dette notatet?',
    deleteMessage: 'Notatet fra {{date}} blir slettet. Dette kan ikke angres.',
  },
};

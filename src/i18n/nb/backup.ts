import type { backup as english } from '../en/backup';

export const backup: typeof english = {
  title: 'Sikkerhetskopi',
  dateAndTime: '{{date}} kl. {{time}}',
  currentData: 'På telefonen nå',
  counts: {
    deviations_one: 'Avvik',
    deviations_other: 'Avvik',
    notes_one: 'Notat',
    notes_other: 'Notater',
  },
  status: {
    label: 'Siste sikkerhetskopi laget',
    never: 'Ingen sikkerhetskopi ennå',
    neverMessage:
      'Alt du har ført, finnes bare på denne telefonen. Med en sikkerhetskopi har du det selv om telefonen blir borte.',
    changed: 'Du har gjort endringer siden da.',
    checkHint: 'Appen ser ikke om du lagret filen, så sjekk at du finner den.',
    unchanged: 'Ingenting er endret siden da.',
  },
  create: {
    action: 'Lag sikkerhetskopi',
    busy: 'Lager sikkerhetskopi …',
    failed: 'Kunne ikke lage sikkerhetskopien, prøv igjen',
    tooLarge:
      'Dataene er over 50 MB, som er det meste en sikkerhetskopi rommer. Ingen fil ble laget.',
    fileName: 'Samværsplan sikkerhetskopi {{date}}.json',
    privacy:
      'Filen inneholder de private notatene dine og er ikke kryptert. Lagre den utenfor telefonen, et sted bare du har tilgang til.',
  },
  restore: {
    title: 'Gjenopprett',
    action: 'Gjenopprett fra sikkerhetskopi',
    actionHint: 'Erstatter dataene i appen',
    introMessage:
      'Velg en sikkerhetskopi fra denne appen. Du får se hva den inneholder, før noe endres.',
    choose: 'Velg sikkerhetskopi',
    chooseAnother: 'Velg en annen fil',
    reading: 'Kontrollerer filen …',
    fileHeading: 'I sikkerhetskopien fra {{date}}',
    currentHeading: 'Erstatter det som ligger på telefonen',
    undoHint: 'En kopi av dette beholdes på telefonen, så du kan angre.',
    start: 'Gjenopprett denne',
    busy: 'Gjenoppretter …',
    confirmTitle: 'Erstatte dataene i appen?',
    confirmMessage:
      'Planene, {{deviations}} og {{notes}} på telefonen erstattes av sikkerhetskopien. Du kan angre etterpå.',
    confirm: 'Erstatt',
    doneTitle: 'Sikkerhetskopien er gjenopprettet',
    doneMessage: 'Telefonen har nå sikkerhetskopien fra {{date}}.',
    openCalendar: 'Vis kalenderen',
    doneUndoHint: 'Feil fil? De tidligere dataene ligger fortsatt på telefonen.',
    openUndo: 'Gå dit du kan angre',
  },
  recovery: {
    confirmMessage:
      'Appen starter på nytt fra sikkerhetskopien, uten det du har lagt inn etter at den ble laget. Dataene som ikke kan lastes, legges til side på telefonen, men appen kan ikke gå tilbake til dem.',
    failed: 'Kunne ikke gjenopprette. Ingenting er endret. Frigjør litt plass og prøv igjen.',
  },
  problems: {
    unreadable:
      'Kunne ikke lese filen som en sikkerhetskopi. Velg en fil som slutter på .json. Ligger den i skyen, må du laste den ned først.',
    empty: 'Filen er tom. Last den ned eller kopier den på nytt.',
    notBackup: 'Filen er ikke en sikkerhetskopi fra denne appen. Velg en fil som slutter på .json.',
    truncated:
      'Sikkerhetskopien er ufullstendig eller skadet. Last den ned eller kopier den på nytt.',
    newerVersion:
      'Sikkerhetskopien er laget av en nyere versjon av appen. Oppdater appen for å gjenopprette den.',
    tooLarge: 'Filen er over 50 MB, og det er for stort til å være en sikkerhetskopi.',
    brokenRule: 'Sikkerhetskopien er skadet. Velg en annen.\nFeilen er i {{record}}. {{rule}}.',
  },
  records: {
    file: 'datoen eller oppbygningen',
    parents: 'foreldrene',
    child: 'barn',
    plan: 'plan',
    rotation: 'samværsordning',
    holiday: 'ferie',
    visit: 'dagsamvær',
    deviation: 'avvik',
    note: 'notat',
    preferences: 'innstillingene',
  },
  rules: {
    invalidValue: 'En verdi mangler eller er ugyldig',
    duplicateId: 'Oppføringen finnes flere ganger',
    unknownChild: 'Barnet mangler i filen',
    unknownPlan: 'Planen mangler i filen',
    unusedPlan: 'Ingen barn bruker planen',
  },
  snapshot: {
    restore: 'Før gjenopprettingen {{date}}',
    undo: 'Før du angret {{date}}',
    footnote: 'Ligger bare på denne telefonen og er ikke med i sikkerhetskopier.',
    undoAction: 'Angre gjenoppretting',
    bringBackAction: 'Hent tilbake',
    busy: 'Henter tilbake …',
    confirmTitle: 'Hente tilbake de tidligere dataene?',
    confirmMessage:
      'Appen blir slik den var {{date}}, men notater du har slettet, forblir slettet. Det som ligger der nå, beholdes som en kopi.',
    done: 'De tidligere dataene er tilbake. Det de erstattet, ligger nedenfor.',
    delete: 'Slett denne kopien',
    deleteTitle: 'Slette denne kopien?',
    deleteMessage:
      'Kopien fra {{date}}, med {{deviations}} og {{notes}}, slettes for godt. Kalenderen du bruker nå, påvirkes ikke.',
  },
  erase: {
    action: 'Slett alle data',
    busy: 'Sletter …',
    confirmTitle: 'Slette alle data?',
    confirmMessage:
      'Begge foreldrene, alle barn og planer, {{deviations}} og {{notes}} slettes fra telefonen, sammen med kopiene fra før en gjenoppretting. Dette kan ikke angres. Filer du har lagret andre steder, påvirkes ikke.',
    confirm: 'Slett alt',
    failed: 'Kunne ikke slette de lagrede filene. Dataene er her fortsatt. Prøv igjen.',
  },
};

import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  sections: {
    family: 'Familie',
    plan: 'Plan for {{names}}',
    data: 'Dokumenter og sikkerhetskopi',
    app: 'App',
  },
  exportSummary: 'PDF, rapport, kalender eller regneark',
  visits: {
    none: 'Ingen',
    count_one: '{{count}} fast samvær',
    count_other: '{{count}} faste samvær',
  },
  backup: {
    lastCreated: 'Sist laget {{date}}',
    reminderAction: 'Ta sikkerhetskopi nå',
    reminder: 'På tide med en sikkerhetskopi. De siste endringene finnes bare på denne telefonen.',
  },
  parents: {
    title: 'Foreldre',
    footnote: 'Navn og farger endres overalt: i kalenderen og i nye dokumenter.',
  },
  children: {
    title: 'Barn',
    born: 'Født {{date}}',
    footnote:
      'Barn med samme plan har felles samværsordning, ferier og dagsamvær. Notater og avvik føres for hvert barn.',
    addTitle: 'Nytt barn',
    editTitle: 'Endre barn',
    delete: 'Slett barnet',
    deleteItems: '{{items}} blir slettet.',
    deleteWithPlan: 'Planen slettes også, med samværsordning og ferier. Dette kan ikke angres.',
    deleteWithoutPlan: 'Planen beholdes for {{names}}. Dette kan ikke angres.',
  },
  plan: {
    label: 'Plan',
    shared: 'Samme plan som {{names}}',
    own: 'Egen plan',
    copyHint: 'Starter som en kopi av planen for {{names}}',
    replaceTitle: 'Slette planen for {{name}}?',
    replaceMessage:
      'Den nåværende planen for {{name}} blir slettet, med samværsordning, ferier og dagsamvær. Notater og avvik beholdes.',
    replaceConfirm: 'Slett planen',
  },
  preferences: {
    title: 'Språk og visning',
    automatic: 'Automatisk',
    followsPhone: 'Følger telefonen',
    language: 'Språk',
    firstWeekday: 'Uken starter på',
    appearance: 'Utseende',
    light: 'Lyst',
    dark: 'Mørkt',
    footnote:
      'Automatisk følger telefonen. Datoer og klokkeslett skrives etter regionen som er valgt på telefonen.',
  },
  about: {
    title: 'Om appen',
    summary: 'Personvern og lisenser',
    version: 'Versjon {{version}}',
    disclaimerTitle: 'Ikke juridisk rådgivning',
    privacy: {
      title: 'Personvern',
      localTitle: 'Dataene blir på denne telefonen',
      local:
        'Det finnes ingen konto, server, sporing eller reklame. Appen samler ikke inn noe, sender ingenting og ber ikke om tillatelser.',
      sharingTitle: 'Du bestemmer hva som deles',
      sharing:
        'Dokumenter og sikkerhetskopier havner bare der du sender dem. De er ikke kryptert, og en sikkerhetskopi inneholder alle notatene dine.',
      deviceBackupTitle: 'Telefonens egen sikkerhetskopi',
      deviceBackup:
        'På iPhone blir appens data med når telefonen sikkerhetskopieres til iCloud eller en datamaskin. På Android holdes de utenfor Googles skykopi.',
      deletionTitle: 'Sletter du appen, slettes dataene',
      deletion: 'Lag en sikkerhetskopi først hvis du vil beholde dem.',
    },
    credits: {
      title: 'Lisenser',
      font: 'Skrift av The Figtree Project Authors. SIL Open Font License 1.1.',
      icons: 'Ikoner av bidragsyterne til Lucide. ISC-lisens.',
    },
  },
};

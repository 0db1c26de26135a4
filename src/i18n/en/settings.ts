export const settings = {
  sections: {
    family: 'Family',
    plan: 'Plan for {{names}}',
    data: 'Documents and backup',
    app: 'App',
  },
  exportSummary: 'PDF, report, calendar or spreadsheet',
  visits: {
    none: 'None',
    count_one: '{{count}} regular visit',
    count_other: '{{count}} regular visits',
  },
  backup: {
    lastCreated: 'Last created {{date}}',
    reminderAction: 'Back up now',
    reminder: 'Time for a backup. Your latest changes exist only on this phone.',
  },
  parents: {
    title: 'Parents',
    footnote: 'Names and colours change everywhere: on the calendar and in new documents.',
  },
  children: {
    title: 'Children',
    born: 'Born {{date}}',
    footnote:
      'Children on the same plan share rotation, holidays and visits. Notes and deviations are kept for each child.',
    addTitle: 'New child',
    editTitle: 'Edit child',
    delete: 'Delete child',
    deleteItems: '{{items}} will be deleted.',
    deleteWithPlan:
      'The plan is deleted too, with its rotation and holidays. This can’t be undone.',
    deleteWithoutPlan: 'The plan stays for {{names}}. This can’t be undone.',
  },
  plan: {
    label: 'Plan',
    shared: 'Same plan as {{names}}',
    own: 'Own plan',
    copyHint: 'Starts as a copy of the plan for {{names}}',
    replaceTitle: 'Delete the plan for {{name}}?',
    replaceMessage:
      'The current plan for {{name}} will be deleted, with its rotation, holidays and visits. Notes and deviations are kept.',
    replaceConfirm: 'Delete plan',
  },
  preferences: {
    title: 'Preferences',
    automatic: 'Automatic',
    followsPhone: 'Follows the phone',
    language: 'Language',
    firstWeekday: 'Week starts on',
    appearance: 'Appearance',
    light: 'Light',
    dark: 'Dark',
    footnote: 'Automatic follows the phone. Dates and times are written as in the phone’s region.',
  },
  about: {
    title: 'About',
    summary: 'Privacy and credits',
    version: 'Version {{version}}',
    disclaimerTitle: 'Not legal advice',
    privacy: {
      title: 'Privacy',
      localTitle: 'Your data stays on this phone',
      local:
        'There is no account, server, tracking or advertising. The app collects nothing, sends nothing and asks for no permissions.',
      sharingTitle: 'You decide what is shared',
      sharing:
        'Documents and backup files go only where you send them. They are not encrypted, and a backup file holds all your notes.',
      deviceBackupTitle: 'The phone’s own backup',
      deviceBackup:
        'On iPhone, the app’s data is included when the phone is backed up to iCloud or a computer. On Android, it is left out of Google’s cloud backup.',
      deletionTitle: 'Deleting the app deletes your data',
      deletion: 'Create a backup file first if you want to keep it.',
    },
    credits: {
      title: 'Credits',
      font: 'Typeface by the Figtree Project Authors. SIL Open Font License 1.1.',
      icons: 'Icons by the Lucide contributors. ISC License.',
    },
  },
};

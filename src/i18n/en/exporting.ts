export const exporting = {
  title: 'Export',
  document: 'Document',
  documents: {
    month: {
      name: 'Months',
      description: 'A PDF with a page for each month, up to 12. For school or family.',
    },
    year: {
      name: 'Year',
      description: 'The whole year on one PDF page, for the fridge. Also clear in black and white.',
    },
    report: {
      name: 'Report',
      description: 'A PDF for a mediator, with planned and actual nights and every deviation.',
    },
    icalendar: {
      name: 'Phone calendar',
      description:
        'A file for your calendar app. It is a copy and will not update. Import it into a new calendar, which you can delete when the plan changes.',
    },
    csv: {
      name: 'Spreadsheet',
      description: 'A CSV file for Excel or Numbers, with one row for each date.',
    },
  },
  formats: {
    pdf: { create: 'Create PDF', failed: "Couldn't create PDF, try again" },
    icalendar: {
      create: 'Create calendar file',
      failed: "Couldn't create calendar file, try again",
    },
    csv: { create: 'Create spreadsheet', failed: "Couldn't create spreadsheet, try again" },
  },
  creating: 'Creating…',
  changePeriod: 'Change the dates above to continue',
  year: 'Year',
  timeWith: 'Time with',
  bothParents: 'Both parents',
  includeLegend: 'Include legend',
  includeDeviations: 'Include deviations',
  includeComments: 'Include comments',
  includeNotes: 'Include notes',
  includeReminders: 'Handover reminders',
  planOnlyHint: 'Off: the PDF shows only the plan',
  reminderHint: 'At {{time}} the evening before',
  privateText: {
    none: 'Your comments and notes are left out',
    comments: 'Your comments on deviations are included',
    notes: 'Your notes are included',
    both: 'Your comments and notes are included',
  },
  noRotation: '{{name}} has no rotation yet, so regular weeks will be empty.',
};

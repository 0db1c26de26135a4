export const backup = {
  title: 'Backup and restore',
  dateAndTime: '{{date}} at {{time}}',
  currentData: 'On this phone now',
  counts: {
    deviations_one: 'Deviation',
    deviations_other: 'Deviations',
    notes_one: 'Note',
    notes_other: 'Notes',
  },
  status: {
    label: 'Last backup file created',
    never: 'No backup yet',
    neverMessage:
      'Your record exists only on this phone. A backup file keeps it safe if the phone is lost.',
    changed: 'You have made changes since then.',
    checkHint: 'The app can’t tell whether you saved the file, so check that you can find it.',
    unchanged: 'Nothing has changed since then.',
  },
  create: {
    action: 'Create backup file',
    busy: 'Creating backup file…',
    failed: 'Couldn’t create the backup file, try again',
    tooLarge: 'Your data is over 50 MB, the most that a backup file can hold. No file was created.',
    fileName: 'Custody schedule backup {{date}}.json',
    privacy:
      'The file contains your private notes and is not encrypted. Save it outside this phone, somewhere only you can open.',
  },
  restore: {
    title: 'Restore',
    action: 'Restore from a backup',
    actionHint: 'Replaces the data in this app',
    introMessage:
      'Choose a backup file made by this app. You will see what it holds before anything changes.',
    choose: 'Choose backup file',
    chooseAnother: 'Choose another file',
    reading: 'Checking the file…',
    fileHeading: 'In the backup from {{date}}',
    currentHeading: 'Replaces what is on this phone',
    undoHint: 'A copy of this is kept on the phone, so you can undo the restore.',
    start: 'Restore this backup',
    busy: 'Restoring…',
    confirmTitle: 'Replace the data in this app?',
    confirmMessage:
      'The plans, {{deviations}} and {{notes}} on this phone are replaced by the backup. You can undo this afterwards.',
    confirm: 'Replace',
    doneTitle: 'Backup restored',
    doneMessage: 'This phone now has the backup from {{date}}.',
    openCalendar: 'Show my calendar',
    doneUndoHint: 'Wrong file? Your earlier data is kept on this phone.',
    openUndo: 'Go to Undo restore',
  },
  recovery: {
    confirmMessage:
      'The app starts again from the backup, without anything you entered after it was made. The data that can’t be loaded is set aside on the phone, but the app can’t go back to it.',
    failed: 'Couldn’t restore the backup. Nothing was changed. Free up some space and try again.',
  },
  problems: {
    unreadable:
      'Couldn’t read this file as a backup. Choose a backup file, which ends in .json. If it is stored online, download it first.',
    empty: 'This file is empty. Download or copy it again.',
    notBackup:
      'This file is not a backup from this app. Choose a backup file, which ends in .json.',
    truncated: 'This backup is incomplete or damaged. Download or copy it again.',
    newerVersion:
      'This backup was made by a newer version of the app. Update the app to restore it.',
    tooLarge: 'This file is over 50 MB, which is too large to be a backup.',
    brokenRule:
      'This backup is damaged. Choose another one.\nThe problem is in {{record}}. {{rule}}.',
  },
  records: {
    file: 'its date or structure',
    parents: 'the parents',
    child: 'child',
    plan: 'plan',
    rotation: 'rotation',
    holiday: 'holiday',
    visit: 'daytime visit',
    deviation: 'deviation',
    note: 'note',
    preferences: 'the preferences',
  },
  rules: {
    invalidValue: 'A value is missing or not valid',
    duplicateId: 'It appears more than once',
    unknownChild: 'Its child is missing from the file',
    unknownPlan: 'Its plan is missing from the file',
    unusedPlan: 'No child uses it',
  },
  snapshot: {
    restore: 'Before the restore on {{date}}',
    undo: 'Before the undo on {{date}}',
    footnote: 'Kept only on this phone, and not part of a backup file.',
    undoAction: 'Undo restore',
    bringBackAction: 'Bring back',
    busy: 'Bringing back…',
    confirmTitle: 'Bring back the earlier data?',
    confirmMessage:
      'The app goes back to how it was on {{date}}, except that notes you have deleted stay deleted. What it holds now is kept as a copy.',
    done: 'The earlier data is back. What it replaced is kept below.',
    delete: 'Delete this copy',
    deleteTitle: 'Delete this copy?',
    deleteMessage:
      'The copy from {{date}}, with {{deviations}} and {{notes}}, is deleted for good. Your current calendar is not affected.',
  },
  erase: {
    action: 'Erase all data',
    busy: 'Erasing…',
    confirmTitle: 'Erase all data?',
    confirmMessage:
      'Both parents, every child and plan, {{deviations}} and {{notes}} are erased from this phone, along with the copies kept for undo. This can’t be undone. Files that you have saved elsewhere are not affected.',
    confirm: 'Erase everything',
    failed: 'Couldn’t erase the saved files. Your data is still here. Try again.',
  },
};

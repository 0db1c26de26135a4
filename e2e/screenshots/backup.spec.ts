import { renameFamily, type FamilyNames } from '../../preview/scenarios/names';
import { toFamilyData } from '../../preview/scenarios/toFamilyData';
import { typical } from '../../preview/scenarios/typical';
import { serializeBackup } from '../../src/database/backup/serializeBackup';
import type { PreviewApp } from '../support/PreviewApp';
import { expect, test } from '../support/test';

function createBackupText(names: FamilyNames) {
  const data = toFamilyData(renameFamily(typical, names));
  return serializeBackup({ createdAt: '2027-02-01T20:15:00+01:00', data });
}

async function pickText(app: PreviewApp, buttonLabel: string, text: string) {
  await app.pickFile(() => app.pressButton(buttonLabel), { fileName: 'backup.json', text });
}

test('create a backup, then erase', async ({ app, page, t }) => {
  await app.launch('typical');
  await app.openSetting(t('backup.title'));
  await app.capture('backup-never', { isFullHeight: true });

  await app.setFaults(['slowShare', 'share']);
  await app.pressButton(t('backup.create.action'));
  await app.capture('backup-busy');
  await app.setFaults(['share']);
  await expect(page.getByText(t('backup.create.failed'))).toBeVisible();
  await app.capture('backup-error');

  await app.setFaults([]);
  await app.receiveSharedFile(() => app.pressButton(t('backup.create.action')));
  await expect(page.getByText(t('backup.status.unchanged'))).toBeVisible();
  await app.capture('backup-created');

  await app.pressButton(t('backup.erase.action'));
  await app.capture('backup-erase-confirmation');
});

test('restore, then undo', async ({ app, page, t, names }) => {
  const text = createBackupText(names);
  await app.launch('full');
  await app.openSetting(t('backup.title'));
  await app.pressButton(new RegExp(`^${t('backup.restore.action')}`));
  await app.capture('restore-start');

  await pickText(app, t('backup.restore.choose'), text.replace('"actualParent"', '"parent"'));
  await expect(page.getByRole('alert')).toBeVisible();
  await app.capture('restore-refused');

  await pickText(app, t('backup.restore.choose'), text);
  await expect(page.getByText(t('backup.restore.currentHeading'))).toBeVisible();
  await app.capture('restore-preview', { isFullHeight: true });

  await app.setFaults(['write']);
  await app.pressButton(t('backup.restore.start'));
  await app.capture('restore-confirmation');
  await app.answerConfirmation(true);
  await expect(page.getByText(t('common.saveFailed'))).toBeVisible();
  await app.capture('restore-save-error');

  await app.setFaults([]);
  await app.pressButton(t('backup.restore.start'));
  await app.answerConfirmation(true);
  await expect(page.getByText(t('backup.restore.doneTitle'))).toBeVisible();
  await app.capture('restore-done');

  await app.pressButton(t('backup.restore.openCalendar'));
  await app.openSetting(t('backup.title'));
  await app.capture('backup-undo', { isFullHeight: true });
  await app.pressButton(t('backup.snapshot.undoAction'));
  await app.capture('backup-undo-confirmation');
  await app.answerConfirmation(true);
  await expect(page.getByText(t('backup.snapshot.done'))).toBeVisible();
  await app.capture('backup-undone', { isFullHeight: true });
});

test('restore after a load error', async ({ app, page, t, names }) => {
  await app.launch('minimal', { faults: ['open'] });
  await pickText(app, t('backup.restore.action'), createBackupText(names));
  await app.pressButton(t('backup.restore.start'));
  await app.answerConfirmation(false);
  await app.capture('recovery-preview', { isFullHeight: true });

  await app.pressButton(t('backup.restore.start'));
  await app.answerConfirmation(true);
  await expect(page.getByText(t('backup.recovery.failed'))).toBeVisible();
  await app.capture('recovery-error', { isFullHeight: true });
});

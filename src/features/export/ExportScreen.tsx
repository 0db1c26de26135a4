import type { StaticScreenProps } from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { ChildSelectField } from '../../components/pickers/ChildSelectField';
import { StackScreen } from '../../components/StackScreen';
import { useErrorMessage } from '../../components/useErrorMessage';
import { useTask } from '../../components/useTask';
import { useLocalization } from '../../i18n/useLocalization';
import { useToday } from '../../state/useClock';
import { useFamily, usePlan } from '../../state/useFamily';
import { useRequiredChild } from '../../state/useSelectedChild';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ListCard } from '../../ui/ListCard';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { DocumentPicker } from './DocumentPicker';
import { ExportContentFields } from './ExportContentFields';
import { ExportPeriodFields } from './ExportPeriodFields';
import {
  createExportSettings,
  findPeriodError,
  WITHOUT_PRIVATE_TEXT,
  type DocumentType,
  type ExportParams,
  type ExportSettings,
} from './exportSettings';
import { NoRotationBanner } from './NoRotationBanner';
import { PrivacyNotice } from './PrivacyNotice';
import { useShareDocument } from './useShareDocument';

const FILE_FORMATS = {
  month: 'pdf',
  year: 'pdf',
  report: 'pdf',
  icalendar: 'icalendar',
  csv: 'csv',
} as const;

export function ExportScreen({ route }: StaticScreenProps<ExportParams | undefined>): ReactElement {
  const { t } = useLocalization();
  const getErrorMessage = useErrorMessage();
  const today = useToday();
  const { children } = useFamily();
  const initialChild = useRequiredChild();
  const [childId, setChildId] = useState(initialChild.id);
  const [settings, setSettings] = useState(() => createExportSettings(route.params ?? {}, today));
  const child = children.find(({ id }) => id === childId) ?? initialChild;
  const hasRotation = usePlan(child.planId).rotations.length > 0;
  const shareDocument = useShareDocument(child);
  const { isBusy, failure, runTask, clearFailure } = useTask();

  const { documentType } = settings;
  const format = FILE_FORMATS[documentType];
  const periodError = getErrorMessage(findPeriodError(settings));
  useAnnouncement(isBusy ? t('exporting.creating') : undefined);

  function changeSettings(changes: Partial<ExportSettings>): void {
    setSettings((current) => ({ ...current, ...changes }));
    clearFailure();
  }

  function selectDocument(selectedType: DocumentType): void {
    if (selectedType === documentType) return;
    changeSettings({ documentType: selectedType, ...WITHOUT_PRIVATE_TEXT });
  }

  function selectChild(selectedId: string): void {
    if (selectedId === child.id) return;
    setChildId(selectedId);
    changeSettings(WITHOUT_PRIVATE_TEXT);
  }

  const footer = (
    <>
      {failure && <Banner tone="error" message={t(`exporting.formats.${format}.failed`)} />}
      {periodError === undefined ? (
        <PrivacyNotice settings={settings} />
      ) : (
        <Text variant="caption" color="danger" textAlign="center" maxFontSizeMultiplier={1.4}>
          {t('exporting.changePeriod')}
        </Text>
      )}
      <Button
        label={isBusy ? t('exporting.creating') : t(`exporting.formats.${format}.create`)}
        icon={Share}
        isBusy={isBusy}
        isDisabled={periodError !== undefined}
        onPress={() => void runTask(() => shareDocument(settings))}
      />
    </>
  );

  return (
    <StackScreen title={t('exporting.title')} footer={footer}>
      <Section footnote={t(`exporting.documents.${documentType}.description`)}>
        <DocumentPicker value={documentType} onChange={selectDocument} />
      </Section>
      {!hasRotation && <NoRotationBanner child={child} />}
      {children.length > 1 && (
        <ListCard>
          <ChildSelectField value={child.id} onChange={selectChild} />
        </ListCard>
      )}
      <ExportPeriodFields settings={settings} error={periodError} onChange={changeSettings} />
      <ExportContentFields settings={settings} onChange={changeSettings} />
    </StackScreen>
  );
}

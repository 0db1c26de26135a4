import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useLocalization } from '../../i18n/useLocalization';
import { useServices } from '../../services';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { DocumentThumbnail } from './DocumentThumbnail';
import { DOCUMENT_TYPES, type DocumentType } from './exportSettings';

/** Three tiles fit a row of a phone at the default text size, and fewer under large text. */
const styles = StyleSheet.create({ tile: { flexGrow: 1, minWidth: 96 } });

type DocumentPickerProps = { value: DocumentType; onChange: (documentType: DocumentType) => void };

export function DocumentPicker({ value, onChange }: DocumentPickerProps): ReactElement {
  const { t } = useLocalization();
  const { playHaptic } = useServices();

  function selectDocument(documentType: DocumentType): void {
    playHaptic('selection');
    onChange(documentType);
  }

  return (
    <Row
      role="radiogroup"
      aria-label={t('exporting.document')}
      flexWrap="wrap"
      alignItems="stretch"
    >
      {DOCUMENT_TYPES.map((documentType) => {
        const name = t(`exporting.documents.${documentType}.name`);
        const isSelected = documentType === value;
        return (
          <Touchable
            key={documentType}
            role="radio"
            label={name}
            aria-checked={isSelected}
            onPress={() => selectDocument(documentType)}
            style={styles.tile}
          >
            <Card
              flexGrow={1}
              alignItems="center"
              padding="xs"
              paddingVertical="s"
              gap="xs"
              borderWidth={2}
              borderColor={isSelected ? 'text' : 'transparent'}
              backgroundColor={isSelected ? 'surface' : 'surfaceMuted'}
            >
              <DocumentThumbnail documentType={documentType} />
              <Text variant="control" textAlign="center">
                {name}
              </Text>
            </Card>
          </Touchable>
        );
      })}
    </Row>
  );
}

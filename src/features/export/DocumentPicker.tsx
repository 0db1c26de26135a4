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

/** Three equal columns. Large text widens a tile instead of breaking its name. */
const styles = StyleSheet.create({
  grid: { margin: -4 },
  tile: { minWidth: '33.33%', maxWidth: '100%', padding: 4 },
});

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
      gap="none"
      style={styles.grid}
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
              <Text variant="section" color="text" textAlign="center" maxFontSizeMultiplier={1.5}>
                {name}
              </Text>
            </Card>
          </Touchable>
        );
      })}
    </Row>
  );
}

import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useLocalization } from '../i18n/useLocalization';
import { useFamily } from '../state/useFamily';
import { useUpdatePreferences } from '../state/usePreferences';
import { useSelectedChild } from '../state/useSelectedChild';
import { Icon } from '../ui/Icon';
import { joinLabels } from '../ui/joinTexts';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { OptionSheet } from './pickers/OptionSheet';

const styles = StyleSheet.create({ target: { flexShrink: 1 } });

/** Selects the child for all tabs. Renders nothing unless there are two or more children. */
export function ChildPicker(): ReactElement | null {
  const { t } = useLocalization();
  const { children } = useFamily();
  const child = useSelectedChild();
  const updatePreferences = useUpdatePreferences();
  const [isOpen, setIsOpen] = useState(false);
  if (!child || children.length < 2) return null;

  const label = t('common.child.picker');
  return (
    <>
      <Touchable
        label={joinLabels(label, child.name)}
        onPress={() => setIsOpen(true)}
        style={styles.target}
      >
        <Row
          minHeight={42}
          paddingLeft="l"
          paddingRight="m"
          gap="xs"
          backgroundColor="surface"
          borderColor="border"
          borderWidth={1}
          borderRadius="full"
        >
          <Text variant="row" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {child.name}
          </Text>
          <Icon icon={ChevronDown} size={16} />
        </Row>
      </Touchable>
      {isOpen && (
        <OptionSheet
          label={label}
          options={children.map(({ id, name }) => ({ value: id, label: name }))}
          value={child.id}
          onChange={(selectedChildId) => updatePreferences({ selectedChildId })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useFormState, type UseFormReturn } from 'react-hook-form';
import { ParentFields } from '../../components/ParentFields';
import type { ParentProfiles } from '../../components/ParentsProvider';
import { useErrorMessage } from '../../components/useErrorMessage';
import { useLocalization } from '../../i18n/useLocalization';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { SetupStep } from './SetupStep';

type ParentsStepProps = { form: UseFormReturn<ParentProfiles>; onContinue: () => void };

export function ParentsStep({ form, onContinue }: ParentsStepProps): ReactElement {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const { errors } = useFormState({ control: form.control });
  return (
    <SetupStep
      step={1}
      title={t('setup.parents.title')}
      subtitle={t('setup.parents.subtitle')}
      error={getErrorMessage(errors.B?.color)}
      primaryAction={{ label: t('setup.continue'), onPress: onContinue }}
      secondaryAction={{
        label: t('backup.restore.action'),
        onPress: () => navigation.navigate('Restore'),
      }}
    >
      <ParentFields form={form} />
      <Row justifyContent="center">
        <Icon icon={Lock} size={16} color="textMuted" />
        <Text variant="secondary">{t('setup.parents.privacy')}</Text>
      </Row>
    </SetupStep>
  );
}

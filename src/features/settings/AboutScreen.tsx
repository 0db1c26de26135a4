import Cloud from 'lucide-react-native/icons/cloud';
import Scale from 'lucide-react-native/icons/scale';
import Share from 'lucide-react-native/icons/share';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { StackScreen } from '../../components/StackScreen';
import appVersion from '../../domain/appVersion.json';
import { useLocalization } from '../../i18n/useLocalization';
import { Box } from '../../ui/Box';
import type { IconGlyph } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { ListCard } from '../../ui/ListCard';
import { RowContent } from '../../ui/RowContent';
import { Section } from '../../ui/Section';
import { ShareBar } from '../../ui/ShareBar';
import { Text } from '../../ui/Text';

const PRIVACY_TOPICS = [
  { key: 'local', icon: Smartphone },
  { key: 'sharing', icon: Share },
  { key: 'deviceBackup', icon: Cloud },
  { key: 'deletion', icon: Trash2 },
] as const;

/** The calendar's bands, in the family's own colors. */
function BandMotif(): ReactElement {
  return (
    <Box aria-hidden width={88} gap="xs" marginBottom="m">
      <ShareBar counts={{ A: 5, B: 2 }} height={18} />
      <ShareBar counts={{ A: 2, B: 5 }} height={18} />
      <ShareBar counts={{ A: 4, B: 3 }} height={18} />
    </Box>
  );
}

type StatementRowProps = { icon: IconGlyph; title: string; text: string };

function StatementRow({ icon, title, text }: StatementRowProps): ReactElement {
  return (
    <RowContent
      leading={
        <Box alignSelf="flex-start" paddingTop="xxs">
          <IconTile icon={icon} />
        </Box>
      }
      title={title}
      subtitle={text}
    />
  );
}

export function AboutScreen(): ReactElement {
  const { t } = useLocalization();
  return (
    <StackScreen title={t('settings.about.title')}>
      <Box alignItems="center" paddingVertical="s">
        <BandMotif />
        <Text variant="heading" textAlign="center">
          {t('common.appName')}
        </Text>
        <Text variant="secondary">
          {t('settings.about.version', { version: appVersion.version })}
        </Text>
      </Box>
      <ListCard>
        <StatementRow
          icon={Scale}
          title={t('settings.about.disclaimerTitle')}
          text={t('common.disclaimer')}
        />
      </ListCard>
      <Section title={t('settings.about.privacy.title')}>
        <ListCard>
          {PRIVACY_TOPICS.map(({ key, icon }) => (
            <StatementRow
              key={key}
              icon={icon}
              title={t(`settings.about.privacy.${key}Title`)}
              text={t(`settings.about.privacy.${key}`)}
            />
          ))}
        </ListCard>
      </Section>
      <Section title={t('settings.about.credits.title')}>
        <ListCard>
          <RowContent title="Figtree" subtitle={t('settings.about.credits.font')} />
          <RowContent title="Lucide" subtitle={t('settings.about.credits.icons')} />
        </ListCard>
      </Section>
    </StackScreen>
  );
}

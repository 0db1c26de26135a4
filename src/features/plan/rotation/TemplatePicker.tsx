import { useState, type ReactElement } from 'react';
import { Sheet } from '../../../components/Sheet';
import {
  getDraftName,
  getTemplateCycle,
  selectCustomGrid,
  selectTemplate,
} from '../../../domain/rotation/rotationDraft';
import {
  TEMPLATE_GROUPS,
  type CycleName,
  type TemplateId,
} from '../../../domain/rotation/templates';
import { useLocalization } from '../../../i18n/useLocalization';
import { useServices } from '../../../services';
import { Box } from '../../../ui/Box';
import { ListCard } from '../../../ui/ListCard';
import { ListRow } from '../../../ui/ListRow';
import { Section } from '../../../ui/Section';
import type { DraftProps } from './draftProps';
import { TemplateCard } from './TemplateCard';

const FEATURED_TEMPLATE_IDS: TemplateId[] = ['oneWeek', 'twoWeeks', 'twoTwoThree'];
const GROUP_NAMES = ['equal', 'weekends', 'unequal'] as const;

/** The three most common templates, or only the chosen pattern when it is another one. */
export function TemplatePicker({ draft, onChange }: DraftProps): ReactElement {
  const { t } = useLocalization();
  const { playHaptic } = useServices();
  const name = getDraftName(draft);
  // Changing a night renames the pattern. The cards follow the last choice, so that the grid does not move.
  const [chosenName, setChosenName] = useState<CycleName>(name);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function chooseTemplate(templateId: TemplateId): void {
    playHaptic('selection');
    setChosenName(templateId);
    setIsSheetOpen(false);
    onChange(selectTemplate(draft, templateId));
  }

  function chooseCustomGrid(): void {
    setChosenName('custom');
    onChange(selectCustomGrid(draft));
  }

  function renderTemplate(templateId: TemplateId, isSelected: boolean): ReactElement {
    return (
      <TemplateCard
        key={templateId}
        name={templateId}
        cycle={getTemplateCycle(draft, templateId)}
        isSelected={isSelected}
        onPress={() => chooseTemplate(templateId)}
      />
    );
  }

  const chosenCard = <TemplateCard key={chosenName} name={name} cycle={draft.cycle} isSelected />;
  const isFeatured = FEATURED_TEMPLATE_IDS.some((templateId) => templateId === chosenName);

  return (
    <Box gap="s">
      <Box role="radiogroup" aria-label={t('rotation.pattern')} gap="s">
        {isFeatured
          ? FEATURED_TEMPLATE_IDS.map((templateId) =>
              templateId === chosenName ? chosenCard : renderTemplate(templateId, false),
            )
          : chosenCard}
      </Box>
      <ListCard>
        <ListRow title={t('rotation.morePatterns')} onPress={() => setIsSheetOpen(true)} />
        {!draft.customGrid && <ListRow title={t('rotation.custom')} onPress={chooseCustomGrid} />}
      </ListCard>
      {isSheetOpen && (
        <Sheet title={t('rotation.morePatterns')} onClose={() => setIsSheetOpen(false)}>
          {GROUP_NAMES.map((groupName) => (
            <Section key={groupName} title={t(`rotation.groups.${groupName}`)}>
              <Box role="radiogroup" aria-label={t(`rotation.groups.${groupName}`)} gap="s">
                {TEMPLATE_GROUPS[groupName].map((templateId) =>
                  renderTemplate(templateId, templateId === name),
                )}
              </Box>
            </Section>
          ))}
        </Sheet>
      )}
    </Box>
  );
}

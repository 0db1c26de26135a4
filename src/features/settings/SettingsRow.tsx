import type { ReactElement, ReactNode } from 'react';
import type { IconGlyph } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';

type SettingsRowProps = {
  icon: IconGlyph;
  title: string;
  /** The setting's current value. */
  summary: string;
  trailing?: ReactNode;
  onPress: () => void;
};

export function SettingsRow({ icon, summary, ...props }: SettingsRowProps): ReactElement {
  return (
    <ListRow
      {...props}
      leading={<IconTile icon={icon} />}
      subtitle={summary}
      subtitleLineCount={2}
    />
  );
}

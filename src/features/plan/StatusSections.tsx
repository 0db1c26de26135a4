import type { ReactElement, ReactNode } from 'react';
import {
  getVersionStatus,
  type OpenDateRange,
  type VersionStatus,
} from '../../domain/plan/rotationVersions';
import { useLocalization } from '../../i18n/useLocalization';
import { useToday } from '../../state/useClock';
import { Section } from '../../ui/Section';

const STATUSES: VersionStatus[] = ['current', 'future', 'past'];

type StatusSectionsProps<Version> = {
  versions: Version[];
  renderVersions: (versions: Version[]) => ReactNode;
};

/** `versions` under the headings Now, Coming up and Earlier. An empty section is left out. */
export function StatusSections<Version extends OpenDateRange>({
  versions,
  renderVersions,
}: StatusSectionsProps<Version>): ReactElement {
  const { t } = useLocalization();
  const today = useToday();
  return (
    <>
      {STATUSES.map((status) => {
        const matches = versions.filter((version) => getVersionStatus(version, today) === status);
        if (matches.length === 0) return null;
        return (
          <Section key={status} title={t(`rotation.versions.${status}`)}>
            {renderVersions(status === 'past' ? matches.reverse() : matches)}
          </Section>
        );
      })}
    </>
  );
}

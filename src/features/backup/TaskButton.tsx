import type { ComponentProps, ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { useAnnouncement } from '../../ui/useAnnouncement';

type TaskButtonProps = ComponentProps<typeof Button> & { busyLabel: string; isBusy: boolean };

/** A button that shows and announces `busyLabel` while its task runs. */
export function TaskButton({ label, busyLabel, ...props }: TaskButtonProps): ReactElement {
  useAnnouncement(props.isBusy ? busyLabel : undefined);
  return <Button label={props.isBusy ? busyLabel : label} {...props} />;
}

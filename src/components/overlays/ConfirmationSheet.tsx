import type { ReactNode } from 'react';

import { BottomSheet } from './BottomSheet';
import { SheetActions, type SheetActionsProps } from './SheetActions';

interface Props extends Omit<SheetActionsProps, 'isDestructive'> {
  title: string;
}

/** Asks before an action that cannot be undone. */
export function ConfirmationSheet({ title, ...actionsProps }: Props): ReactNode {
  return (
    <BottomSheet title={title} onClose={actionsProps.onCancel}>
      <SheetActions isDestructive {...actionsProps} />
    </BottomSheet>
  );
}

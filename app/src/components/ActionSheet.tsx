import type { ReactElement } from 'react';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface SheetAction {
  label: string;
  icon: IconName;
  onPress(): void;
  hint?: string;
  destructive?: boolean;
  disabled?: boolean;
}

interface ActionSheetProps {
  visible: boolean;
  title: string;
  actions: SheetAction[];
  onClose(): void;
}

export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps} contentLayout="flush">
      {actions.map((action) => (
        <ListRow
          key={action.label}
          title={action.label}
          subtitle={action.hint}
          icon={action.icon}
          tone={action.destructive ? 'danger' : 'accent'}
          disabled={action.disabled}
          trailing={null}
          onPress={() => {
            sheetProps.onClose();
            action.onPress();
          }}
        />
      ))}
    </Sheet>
  );
}

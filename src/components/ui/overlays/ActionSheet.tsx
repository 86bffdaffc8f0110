import type { ReactElement } from 'react';

import type { Tone } from '@/theme';

import type { Action } from '../action';
import { Row } from '../rows/Row';
import { Sheet, type SheetProps } from './Sheet';

export interface SheetAction extends Action {
  /** A second line. For a disabled action, the reason. */
  description?: string;
  /** The icon tile's tone. `danger` also colors the label. */
  tone?: Tone;
}

interface ActionSheetProps extends Omit<SheetProps, 'children'> {
  /** Falsy entries are skipped, so `canEdit && { ... }` works. */
  actions: readonly (SheetAction | false | null | undefined)[];
}

/** A menu of actions. Choosing one closes the sheet. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      {actions.map((action, index) => {
        if (!action) return null;
        const { label, description, onPress, ...rowProps } = action;
        return (
          <Row
            key={index}
            {...rowProps}
            title={label}
            titleTone={action.tone === 'danger' ? 'danger' : 'default'}
            subtitle={description}
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
          />
        );
      })}
    </Sheet>
  );
}

import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useIsLargeText } from '@/hooks';

import { ButtonGroup } from '../ui/Button';
import { DisabledReason } from '../ui/DisabledReason';
import { Money } from '../ui/Money';
import { Text } from '../ui/Text';
import { BottomBar } from './BottomBar';

interface ActionBarProps {
  /** One or two Buttons, the primary one last. */
  children: ReactNode;
  total?: { label: string; amount: number; tone?: 'default' | 'danger' };
  /** Says why the buttons are disabled. It does not disable them. */
  disabledReason?: string | null;
}

/** The actions pinned under a screen's body. They stack when they do not fit on one line. */
export function ActionBar({ children, total, disabledReason }: ActionBarProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <BottomBar>
      <View className="gap-2 px-4 py-3">
        <DisabledReason reason={disabledReason} />
        <ButtonGroup>
          {total && (
            <View
              accessible
              className={`justify-center pr-2 ${isLargeText ? 'w-full' : 'min-w-[37%]'}`}
            >
              <Text variant="metadata" tone="muted" maxFontSizeMultiplier={1.5}>
                {total.label}
              </Text>
              <Money
                amount={total.amount}
                tone={total.tone}
                variant={isLargeText ? 'heading' : 'figure'}
              />
            </View>
          )}
          {children}
        </ButtonGroup>
      </View>
    </BottomBar>
  );
}

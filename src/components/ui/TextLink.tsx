import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import type { ContentTone } from '@/theme';

import type { Action } from './action';
import { Icon } from './Icon';
import { Text, type TextProps } from './Text';

interface TextLinkProps extends Action, Pick<TextProps, 'variant' | 'weight'> {
  tone?: ContentTone;
}

/** A text button. Negative margins give it a 44-point target that takes only the text's space. */
export function TextLink({
  label,
  onPress,
  icon,
  disabled,
  accessibilityLabel = label,
  tone = 'info',
  variant = 'label',
  weight = 'medium',
}: TextLinkProps): ReactElement {
  const contentTone = disabled ? 'muted' : tone;
  return (
    <Pressable
      role="button"
      accessibilityLabel={accessibilityLabel}
      disabled={disabled}
      onPress={() => onPress()}
      className="-mx-2 -my-3 min-h-11 min-w-11 flex-row items-center gap-1 px-2 py-3 active:opacity-50"
    >
      {icon && <Icon name={icon} size={16} tone={contentTone} />}
      <Text variant={variant} weight={weight} tone={contentTone} className="shrink">
        {label}
      </Text>
    </Pressable>
  );
}

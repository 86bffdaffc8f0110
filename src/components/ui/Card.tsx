import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { shadows } from '@/theme';

const IsInsideCardContext = createContext(false);

/**
 * The line above a row or section. It sits just outside its parent, so the card clips the first
 * one, however the rows are nested in fragments and components.
 */
export function CardDivider(): ReactElement | null {
  if (!useContext(IsInsideCardContext)) return null;
  return <View className="absolute -top-px left-3.5 right-3.5 h-px bg-border" />;
}

interface CardSectionProps {
  children: ReactNode;
  /** Replaces the default `gap-2`. */
  className?: string;
}

/** Padded, free-form content between the rows of a card. */
export function CardSection({ children, className = 'gap-2' }: CardSectionProps): ReactElement {
  return (
    <View>
      <CardDivider />
      <View className={`p-3.5 ${className}`}>{children}</View>
    </View>
  );
}

interface CardProps {
  children: ReactNode;
  /** Wraps `children` in one CardSection. Leave it off for rows, which pad themselves. */
  padded?: boolean;
  onPress?: () => unknown;
  accessibilityLabel?: string;
  className?: string;
}

export function Card({
  children,
  padded = false,
  onPress,
  accessibilityLabel,
  className = '',
}: CardProps): ReactElement {
  const surfaceClassName = `overflow-hidden rounded-card bg-surface ${className}`;
  const content = (
    <IsInsideCardContext value>
      {padded ? <CardSection>{children}</CardSection> : children}
    </IsInsideCardContext>
  );

  if (!onPress) {
    return (
      <View className={surfaceClassName} style={shadows.card}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      accessibilityLabel={accessibilityLabel}
      onPress={() => onPress()}
      className={`${surfaceClassName} active:bg-surface-muted`}
      style={shadows.card}
    >
      {content}
    </Pressable>
  );
}

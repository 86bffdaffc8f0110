import type { ReactElement } from 'react';

import { Text, type TextProps } from './Text';

const SEPARATOR = ' · ';
const NO_BREAK_SPACE = '\u00A0';
const MAX_UNBROKEN_LENGTH = 14;

/** Makes a line wrap between its parts rather than inside a short one such as "14 items". */
function preventBreaksInParts(text: string): string {
  return text
    .split(SEPARATOR)
    .map((part) =>
      part.length > MAX_UNBROKEN_LENGTH ? part : part.replaceAll(' ', NO_BREAK_SPACE),
    )
    .join(SEPARATOR);
}

/** The small muted line under a title. Renders nothing without `children`. */
export function MetadataText({ children, ...props }: TextProps): ReactElement | null {
  if (!children) return null;
  const hasParts = typeof children === 'string' && children.includes(SEPARATOR);
  return (
    <Text variant="metadata" tone="muted" {...props}>
      {hasParts ? preventBreaksInParts(children) : children}
    </Text>
  );
}

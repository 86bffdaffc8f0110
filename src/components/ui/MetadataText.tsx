import type { ReactElement } from 'react';

import { NO_BREAK_SPACE, preventLineBreaks } from '@/utils';

import { Text, type TextProps } from './Text';

const SEPARATOR = ' · ';
const MAX_UNBROKEN_LENGTH = 14;
const EMAIL_ADDRESS = /^\S+@\S+$/;

/** Makes a line wrap between its parts rather than inside a short one such as "14 items". */
function preventBreaksInParts(text: string): string {
  return text
    .split(SEPARATOR)
    .map((part) => (part.length > MAX_UNBROKEN_LENGTH ? part : preventLineBreaks(part)))
    .join(`${NO_BREAK_SPACE}· `);
}

/** The small muted line under a title. Renders nothing without `children`. */
export function MetadataText({ children, ...props }: TextProps): ReactElement | null {
  if (!children) return null;
  const hasParts = typeof children === 'string' && children.includes(SEPARATOR);
  // An address has no space to wrap at, so a second line would start in the middle of a word.
  const isEmailAddress = typeof children === 'string' && EMAIL_ADDRESS.test(children);
  return (
    <Text
      variant="metadata"
      tone="muted"
      {...props}
      numberOfLines={isEmailAddress ? 1 : props.numberOfLines}
    >
      {hasParts ? preventBreaksInParts(children) : children}
    </Text>
  );
}

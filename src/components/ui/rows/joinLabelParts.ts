import type { ReactNode } from 'react';

/**
 * Joins a row's texts into its accessibility label. Returns undefined when a part is an element, so
 * that the platform reads the rendered text instead of an incomplete label.
 */
export function joinLabelParts(...parts: ReactNode[]): string | undefined {
  const presentParts = parts.filter(Boolean);
  const isPlainText = presentParts.every((part) => typeof part === 'string');
  return isPlainText ? [...new Set(presentParts)].join(', ') : undefined;
}

import type { ReactElement } from 'react';

import { Notice } from '@/components/ui';

/** The note that was written in the editor. */
export function InternalNote({ text }: { text: string }): ReactElement | null {
  return text ? <Notice icon="create-outline" title="Internal note" message={text} /> : null;
}

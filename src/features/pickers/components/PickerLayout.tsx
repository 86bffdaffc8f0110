import type { ReactElement, ReactNode } from 'react';

import type { QueryState } from '@/api';
import { KeyboardAvoidingBody, Toolbar } from '@/components/layout';
import { SearchField } from '@/components/ui';
import { EditorScreen } from '@/features/navigation';

import type { SearchText } from '../hooks/useSearchText';

interface PickerLayoutProps {
  title: string;
  searchLabel: string;
  search: SearchText;
  list: QueryState;
  children: ReactNode;
}

export function PickerLayout({
  title,
  searchLabel,
  search,
  list,
  children,
}: PickerLayoutProps): ReactElement {
  return (
    <EditorScreen title={title} hasUnsentLink={false}>
      <Toolbar>
        <SearchField {...search.fieldProps} placeholder={searchLabel} isLoading={list.isFetching} />
      </Toolbar>
      <KeyboardAvoidingBody>{children}</KeyboardAvoidingBody>
    </EditorScreen>
  );
}

import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { HeaderButton } from '@/components/layout';

export function SearchButton(): ReactElement {
  return (
    <HeaderButton
      icon="search-outline"
      accessibilityLabel="Search"
      onPress={() => router.push('/search')}
    />
  );
}

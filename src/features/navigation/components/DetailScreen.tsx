import type { ReactElement, ReactNode } from 'react';

import { DetailHeader, Screen } from '@/components/layout';

import { navigateBack } from '../navigateBack';
import { ConnectionBanner, type ConnectionBannerProps } from './ConnectionBanner';
import { SearchButton } from './SearchButton';

interface DetailScreenProps extends Pick<ConnectionBannerProps, 'query' | 'hasUnsentLink'> {
  title: string;
  /** `HeaderButton`s, placed to the left of Search. */
  headerActions?: ReactNode;
  navigationIcon?: 'back' | 'close';
  children: ReactNode;
}

export function DetailScreen({
  title,
  headerActions,
  navigationIcon,
  children,
  ...bannerProps
}: DetailScreenProps): ReactElement {
  return (
    <Screen>
      <DetailHeader
        title={title}
        onBack={navigateBack}
        navigationIcon={navigationIcon}
        trailing={
          <>
            {headerActions}
            <SearchButton />
          </>
        }
      />
      <ConnectionBanner {...bannerProps} />
      {children}
    </Screen>
  );
}

/** For editors and pickers, which slide up and have a close button. */
export function EditorScreen(props: Omit<DetailScreenProps, 'navigationIcon'>): ReactElement {
  return <DetailScreen {...props} navigationIcon="close" />;
}

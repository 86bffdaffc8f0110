import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Action } from './action';
import { MetadataText } from './MetadataText';
import { Text } from './Text';
import { TextLink } from './TextLink';

interface SectionHeaderProps {
  title: string;
  action?: Action;
  trailingText?: string;
  className?: string;
}

/** The title above a group of cards, or the first line of a padded card. */
export function SectionHeader({
  title,
  action,
  trailingText,
  className = '',
}: SectionHeaderProps): ReactElement {
  return (
    <View
      className={`-mb-0.5 flex-row flex-wrap items-center justify-between gap-x-3 pt-0.5 ${className}`}
    >
      <Text role="heading" variant="heading" className="max-w-full">
        {title}
      </Text>
      <MetadataText>{trailingText}</MetadataText>
      {action && <TextLink {...action} />}
    </View>
  );
}

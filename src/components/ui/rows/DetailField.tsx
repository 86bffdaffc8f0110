import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIsLargeText } from '@/hooks';

import { CardSection } from '../Card';
import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { MetadataText } from '../MetadataText';
import { Text } from '../Text';

interface DetailFieldProps {
  icon: IconName;
  label: string;
  value: string | null | undefined;
}

/** A card's row whose value can be copied. Renders nothing without a value. */
export function DetailField({ icon, label, value }: DetailFieldProps): ReactElement | null {
  const isLargeText = useIsLargeText();
  if (!value) return null;
  return (
    <CardSection className="flex-row items-center gap-3 py-[11px]">
      {!isLargeText && <IconTile icon={icon} />}
      <View accessible className="flex-1">
        <Text selectable weight="medium">
          {value}
        </Text>
        <MetadataText>{label}</MetadataText>
      </View>
    </CardSection>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CardSection, IconTile, MetadataText, Text, type IconName } from '@/components/ui';
import { useIsLargeText } from '@/hooks';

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

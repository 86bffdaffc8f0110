import { memo, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import {
  CardSection,
  FieldError,
  IconButton,
  MetadataText,
  Money,
  MoneyField,
  MoneyFieldError,
  QuantityStepper,
  Text,
} from '@/components/ui';
import { formatNumber, joinMetadata, useFormatters } from '@/utils';

import type { DocumentControl } from '../../documentForm';
import { computeLineTotal } from '../../totals';

/** Every prop is a primitive or a stable reference, so that `memo` skips the unchanged lines. */
interface LineEditorProps {
  control: DocumentControl;
  index: number;
  name: string;
  sku: string;
  listPrice: number | undefined;
  isActive: boolean;
  /** Null if the stock is untracked or unknown. */
  available: number | null;
  onRemove: (index: number) => void;
}

function getWarning({ isActive, available }: LineEditorProps, quantity: number): string | null {
  if (!isActive) return 'no longer sold';
  if (available === null || quantity <= available) return null;
  return available > 0 ? `only ${formatNumber(available)} available` : 'out of stock';
}

export const LineEditor = memo(function LineEditor(props: LineEditorProps): ReactElement {
  const { control, index, name, sku, listPrice, available, onRemove } = props;
  const { formatMoney } = useFormatters();
  const quantityName = `lines.${index}.quantity` as const;
  const priceName = `lines.${index}.unitPrice` as const;
  const [quantity, unitPrice] = useWatch({ control, name: [quantityName, priceName] });

  const warning = getWarning(props, quantity);
  const metadata = joinMetadata(
    sku,
    listPrice !== undefined && listPrice !== unitPrice && `list price ${formatMoney(listPrice)}`,
    !warning && available !== null && `${formatNumber(available)} available`,
  );

  return (
    <CardSection>
      <View className="-mr-2.5 -mt-1 flex-row items-center gap-1">
        <View accessible className="flex-1">
          <Text weight="medium">{name}</Text>
          <MetadataText>
            {warning ? `${metadata} · ` : metadata}
            {warning ? <Text tone="warning">{warning}</Text> : null}
          </MetadataText>
        </View>
        <IconButton
          icon="trash-outline"
          accessibilityLabel={`Remove ${name}`}
          onPress={() => onRemove(index)}
        />
      </View>
      <View className="flex-row flex-wrap items-center gap-2">
        <QuantityStepper
          compact
          control={control}
          name={quantityName}
          label={`Quantity of ${name}`}
        />
        <MoneyField compact control={control} name={priceName} label={`Unit price of ${name}`} />
        <Money amount={computeLineTotal({ quantity, unitPrice })} className="ml-auto" />
      </View>
      <FieldError control={control} name={quantityName} />
      <MoneyFieldError control={control} name={priceName} />
    </CardSection>
  );
});

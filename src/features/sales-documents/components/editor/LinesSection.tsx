import type { ReactElement } from 'react';
import type { FieldArrayWithId } from 'react-hook-form';

import { ActionRow, Card, FieldError, SectionHeader } from '@/components/ui';

import type { DocumentControl, DocumentFormValues, SalesDocument } from '../../documentForm';
import { useProductAvailability } from '../../hooks/useProductAvailability';
import { LineEditor } from './LineEditor';

interface LinesSectionProps {
  control: DocumentControl;
  lines: FieldArrayWithId<DocumentFormValues, 'lines'>[];
  /** If absent, stock is that of all locations. */
  locationId: string | undefined;
  storedDocument: SalesDocument | undefined;
  onAdd: () => unknown;
  onRemove: (index: number) => void;
}

/** The stock that an edited order has reserved remains available to it. */
function getOwnReservation(
  { storedDocument, locationId }: LinesSectionProps,
  productId: string,
): number {
  if (!storedDocument || !('locationId' in storedDocument)) return 0;
  if (locationId !== undefined && locationId !== storedDocument.locationId) return 0;
  return storedDocument.lines
    .filter((line) => line.productId === productId)
    .reduce((sum, line) => sum + line.quantity, 0);
}

export function LinesSection(props: LinesSectionProps): ReactElement {
  const { control, lines, locationId, onAdd, onRemove } = props;
  const productIds = lines.map((line) => line.productId);
  const productsById = useProductAvailability(productIds, locationId);

  return (
    <>
      <SectionHeader title="Items" />
      <Card>
        {lines.map(({ id, productId, name, sku }, index) => {
          const { price, active = true, available = null } = productsById.get(productId) ?? {};
          return (
            <LineEditor
              key={id}
              control={control}
              index={index}
              name={name}
              sku={sku}
              listPrice={price}
              isActive={active}
              available={
                available === null ? null : available + getOwnReservation(props, productId)
              }
              onRemove={onRemove}
            />
          );
        })}
        <ActionRow icon="add-circle-outline" label="Add products" onPress={onAdd} />
      </Card>
      <FieldError control={control} name="lines" />
    </>
  );
}

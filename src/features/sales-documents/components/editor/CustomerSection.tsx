import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { Avatar, Card, FieldError, Row, Text } from '@/components/ui';

import type { DocumentControl } from '../../documentForm';

interface CustomerSectionProps {
  control: DocumentControl;
  onChoose: () => unknown;
}

export function CustomerSection({ control, onChoose }: CustomerSectionProps): ReactElement {
  const customer = useController({ control, name: 'customer' }).field.value;
  return (
    <>
      <Card>
        {customer ? (
          <Row
            leading={<Avatar name={customer.name} />}
            title={customer.name}
            titleLineCount={2}
            subtitle={customer.email ?? customer.phone}
            trailing={
              <Text variant="label" tone="info">
                Change
              </Text>
            }
            hasChevron={false}
            accessibilityLabel={`Change customer, ${customer.name}`}
            onPress={onChoose}
          />
        ) : (
          <Row icon="person-outline" tone="accent" title="Choose customer" onPress={onChoose} />
        )}
      </Card>
      <FieldError control={control} name="customer" />
    </>
  );
}

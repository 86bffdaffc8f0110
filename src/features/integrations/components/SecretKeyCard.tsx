import { useState, type ReactElement } from 'react';

import { useDiscardConfirmation } from '@/components/layout';
import { Button, ButtonGroup, Card, CardSection, Notice } from '@/components/ui';
import { useTextSharing } from '@/features/contact';

import { CodeBlock } from './CodeBlock';

export function SecretKeyCard({ secretKey }: { secretKey: string }): ReactElement {
  const { copyText, shareText } = useTextSharing();
  const [isExported, setIsExported] = useState(false);
  useDiscardConfirmation(!isExported, {
    title: 'Leave without the key?',
    message: "It can't be shown again, so you'd have to replace it.",
    confirmLabel: 'Leave',
    cancelLabel: 'Stay',
    isDestructive: true,
  });

  return (
    <Card>
      <CardSection className="gap-3">
        <Notice
          tone="warning"
          icon="key-outline"
          title="Copy your secret key now"
          message="It's shown only once. Anyone who has it can send orders and payments to your store."
        />
        <CodeBlock text={secretKey} />
        <ButtonGroup>
          <Button
            variant="secondary"
            icon="share-outline"
            label="Share key"
            onPress={() => shareText(secretKey).then(setIsExported)}
          />
          <Button
            icon="copy-outline"
            label="Copy key"
            onPress={() => copyText(secretKey, 'Key').then(setIsExported)}
          />
        </ButtonGroup>
      </CardSection>
    </Card>
  );
}

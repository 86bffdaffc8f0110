import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Integration, IntegrationKind } from '@/api/generated';
import { Badge, Card, CardSection, MetadataText, Row, type RowProps } from '@/components/ui';
import { useFormatters } from '@/utils';

import { getIntegrationBadge } from '../describeIntegration';
import { INTEGRATION_KINDS } from '../integrationKinds';
import { IntegrationSwitch } from './IntegrationSwitch';

interface KindRowProps extends Pick<RowProps, 'onPress' | 'accessibilityLabel'> {
  kind: IntegrationKind;
}

export function KindRow({ kind, ...rowProps }: KindRowProps): ReactElement {
  const { name, summary, icon, tone } = INTEGRATION_KINDS[kind];
  return <Row icon={icon} tone={tone} title={name} subtitle={summary} {...rowProps} />;
}

interface IntegrationCardProps {
  integration: Integration;
  onPress?: () => void;
}

export function IntegrationCard({ integration, onPress }: IntegrationCardProps): ReactElement {
  const { kind, lastSyncAt } = integration;
  const { syncLabel, neverSyncedLabel } = INTEGRATION_KINDS[kind];
  const { formatInlineDate, formatTime } = useFormatters();

  return (
    <Card>
      <KindRow kind={kind} onPress={onPress} />
      <CardSection className="flex-row items-center gap-3">
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Badge {...getIntegrationBadge(integration)} />
          <MetadataText className="shrink">
            {lastSyncAt
              ? `${syncLabel} ${formatInlineDate(lastSyncAt)}, ${formatTime(lastSyncAt)}`
              : neverSyncedLabel}
          </MetadataText>
        </View>
        <IntegrationSwitch integration={integration} />
      </CardSection>
    </Card>
  );
}

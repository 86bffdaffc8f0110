import type { ReactElement } from 'react';

import type { IntegrationKind } from '@/api/generated';
import { Card, Row, SectionHeader } from '@/components/ui';

import { INTEGRATION_KINDS } from '../integrationKinds';

export function FeatureSection({ kind }: { kind: IntegrationKind }): ReactElement {
  return (
    <>
      <SectionHeader title="How it works" />
      <Card>
        {INTEGRATION_KINDS[kind].features.map((feature) => (
          <Row key={feature.title} {...feature} />
        ))}
      </Card>
    </>
  );
}

import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Integration } from '@/api/generated';
import { Card, CardSection, MetadataText, SectionHeader, Text, TextLink } from '@/components/ui';
import { useFormatters } from '@/utils';

import { CodeBlock } from './CodeBlock';

interface StepProps {
  number: number;
  text: string;
  children?: ReactNode;
}

function Step({ number, text, children }: StepProps): ReactElement {
  return (
    <CardSection className="flex-row items-start gap-2.5">
      <View className="min-h-6 min-w-6 items-center justify-center rounded-full bg-info-tint px-1">
        <Text variant="caption" weight="semibold" tone="info">
          {number}
        </Text>
      </View>
      <View className="flex-1 gap-2 pt-0.5">
        <Text>{text}</Text>
        {children}
      </View>
    </CardSection>
  );
}

function StorefrontSteps({
  integration,
  apiBaseUrl,
}: {
  integration: Integration;
  apiBaseUrl: string;
}): ReactElement {
  const { keySuffix, keyCreatedAt, createdAt } = integration;
  const { formatInlineDate } = useFormatters();
  return (
    <>
      <Step number={1} text="Give your store's developer this API address.">
        <CodeBlock text={apiBaseUrl} copyLabel="API address" />
      </Step>
      <Step number={2} text="Send them the secret key privately.">
        <CodeBlock text={`••••••••${keySuffix ?? ''}`} />
        <MetadataText>
          {`Created ${formatInlineDate(keyCreatedAt ?? createdAt)}. If it's lost, replace it.`}
        </MetadataText>
      </Step>
      <Step number={3} text="Bring in your earlier orders. None is counted twice.">
        <TextLink label="Import from CSV" onPress={() => router.push('/import')} />
      </Step>
    </>
  );
}

function AnalyticsSteps({ scriptTag }: { scriptTag: string }): ReactElement {
  return (
    <>
      <Step number={1} text="Paste this script tag before </head> on every page of your website.">
        <CodeBlock text={scriptTag} copyLabel="Script tag" />
      </Step>
      <Step number={2} text="Open your website. You're counted as a live visitor.">
        <TextLink label="View traffic" onPress={() => router.push('/reports/traffic')} />
      </Step>
    </>
  );
}

export function SetupSection({ integration }: { integration: Integration }): ReactElement {
  const { apiBaseUrl, scriptTag } = integration;
  return (
    <>
      <SectionHeader title="Setup" />
      <Card>
        {apiBaseUrl !== null && (
          <StorefrontSteps integration={integration} apiBaseUrl={apiBaseUrl} />
        )}
        {scriptTag !== null && <AnalyticsSteps scriptTag={scriptTag} />}
      </Card>
    </>
  );
}

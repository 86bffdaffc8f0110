import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { IntegrationDetail } from '../components/IntegrationDetail';

export function IntegrationScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <IntegrationDetail key={id} id={id} />;
}

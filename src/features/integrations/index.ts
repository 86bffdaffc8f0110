export { IntegrationScreen } from './screens/IntegrationScreen';
export { IntegrationsScreen } from './screens/IntegrationsScreen';
export { NewIntegrationScreen } from './screens/NewIntegrationScreen';

export { IntegrationScreen as default } from '@/features/integrations';

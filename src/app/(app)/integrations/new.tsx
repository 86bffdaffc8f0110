export { NewIntegrationScreen as default } from '@/features/integrations';

export { UnsentListScreen as default } from '@/features/unsent';

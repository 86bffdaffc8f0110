export { UnsentEntryScreen as default } from '@/features/unsent';

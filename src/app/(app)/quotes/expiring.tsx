export { ExpiringQuotesScreen as default } from '@/features/quotes';

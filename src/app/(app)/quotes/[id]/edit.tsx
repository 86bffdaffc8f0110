export { EditQuoteScreen as default } from '@/features/quotes';

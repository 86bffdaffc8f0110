export { QuoteRow } from './components/QuoteRow';
export { EditQuoteScreen } from './screens/EditQuoteScreen';
export { ExpiringQuotesScreen } from './screens/ExpiringQuotesScreen';
export { NewQuoteScreen } from './screens/NewQuoteScreen';
export { QuoteScreen } from './screens/QuoteScreen';
export { QuotesScreen } from './screens/QuotesScreen';

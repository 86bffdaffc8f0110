export { QuoteRow } from './components/QuoteRow';

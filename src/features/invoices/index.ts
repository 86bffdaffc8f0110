export { InvoiceList } from './components/InvoiceList';
export { InvoiceRow } from './components/InvoiceRow';
export { RefundOrderSheet } from './components/RefundOrderSheet';
export { parseInvoiceFilter } from './invoiceFilters';
export { describeLateness } from './invoiceStatuses';
export { InvoiceScreen } from './screens/InvoiceScreen';

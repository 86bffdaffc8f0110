export { createAmountSchema } from './amountSchema';
export { AllocationRow } from './components/AllocationRow';
export { CollectionActionBar } from './components/CollectionActionBar';
export { ContactButtons } from './components/ContactButtons';
export { CorrectionSheet } from './components/CorrectionSheet';
export { CustomerContactRow } from './components/CustomerContactRow';
export { HistorySection } from './components/HistorySection';
export { RecordPaymentButton } from './components/RecordPaymentButton';
export { ReversalLink } from './components/ReversalLink';
export { TotalsCard } from './components/TotalsCard';
export { UnappliedPayments } from './components/UnappliedPayments';
export { LEDGER_ENTRY_APPEARANCES } from './entryAppearances';
export { describeUnappliedLimit, useLedgerErrorMessages } from './hooks/useLedgerErrorMessages';
export {
  openAssignment,
  openInvoice,
  openPayment,
  openPaymentEditor,
  type PaymentEditorParams,
} from './ledgerRoutes';
export { describeMethod, getMethodIcon, PAYMENT_METHODS } from './paymentMethods';

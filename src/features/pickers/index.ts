export { CompanyRow } from './components/CompanyRow';
export { CustomerRow } from './components/CustomerRow';
export { ADD_PRODUCT_ACTION, NoProductsState } from './components/NoProductsState';
export { NoResultsState } from './components/NoResultsState';
export { ProductRow } from './components/ProductRow';
export { useCatalogFallback, useIsUnavailable } from './hooks/useCatalogFallback';
export { useSearchText } from './hooks/useSearchText';
export {
  companyPicker,
  customerPicker,
  usePickCompany,
  usePickCustomer,
  usePickProducts,
  type CompanyChoice,
} from './pickers';
export { CompanyPickerScreen } from './screens/CompanyPickerScreen';
export { CustomerPickerScreen } from './screens/CustomerPickerScreen';
export { ProductPickerScreen } from './screens/ProductPickerScreen';
export { describeAvailability, getStockBadge, type ListedProduct } from './stockStatus';

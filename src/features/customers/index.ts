export { CompanyContactsScreen } from './screens/CompanyContactsScreen';
export { CompanyScreen } from './screens/CompanyScreen';
export { CustomerScreen } from './screens/CustomerScreen';
export { CustomersScreen } from './screens/CustomersScreen';
export { EditCompanyScreen } from './screens/EditCompanyScreen';
export { EditCustomerScreen } from './screens/EditCustomerScreen';
export { NewCompanyScreen } from './screens/NewCompanyScreen';
export { NewCustomerScreen } from './screens/NewCustomerScreen';

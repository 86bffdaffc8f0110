export { NewProductScreen } from './screens/NewProductScreen';
export { ProductScreen } from './screens/ProductScreen';
export { ProductsScreen } from './screens/ProductsScreen';

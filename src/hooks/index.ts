export { useBottomInset } from './useBottomInset';
export { useDebouncedValue } from './useDebouncedValue';
export { useDisclosure, type Disclosure } from './useDisclosure';
export { useIsLargeText } from './useIsLargeText';

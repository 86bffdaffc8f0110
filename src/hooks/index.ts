export { useBottomInset } from './useBottomInset';
export { useDebouncedValue } from './useDebouncedValue';
export { useDisclosure, type Disclosure } from './useDisclosure';
export { useFocusCheck } from './useFocusCheck';
export { useIsInsideTabs } from './useIsInsideTabs';
export { useIsLargeText } from './useIsLargeText';
export { useMountCheck } from './useMountCheck';

export { useContactLinks } from './useContactLinks';

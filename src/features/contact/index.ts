export { useContactLinks } from './useContactLinks';
export { useTextSharing } from './useTextSharing';

export { PortalLinkCard } from './components/PortalLinkCard';
export { PortalLinkNotice } from './components/PortalLinkNotice';
export { SharePdfButton } from './components/SharePdfButton';
export { useShareQuote } from './hooks/useShareQuote';

export { CustomerCard } from './components/CustomerCard';
export { InternalNote } from './components/InternalNote';
export { LinesCard } from './components/LinesCard';
export { NOTE_FIELD_PROPS, TextSheet } from './components/TextSheet';
export { toOrderInput, toQuoteInput } from './documentInput';
export { useActiveLocations } from './hooks/useActiveLocations';
export { EditDocumentScreen } from './screens/EditDocumentScreen';
export { NewDocumentScreen } from './screens/NewDocumentScreen';

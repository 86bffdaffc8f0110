export { UnsentEntryScreen } from './screens/UnsentEntryScreen';
export { UnsentListScreen } from './screens/UnsentListScreen';

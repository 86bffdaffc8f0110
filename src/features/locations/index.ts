export { EditLocationScreen, NewLocationScreen } from './screens/LocationEditorScreens';
export { LocationScreen } from './screens/LocationScreen';
export { LocationsScreen } from './screens/LocationsScreen';

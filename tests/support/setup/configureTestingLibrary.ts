import { configure } from '@testing-library/react-native';

// The default of 1 s is too short for a real request on a busy machine.
configure({ asyncUtilTimeout: 15_000 });

export * from './factories';
export { renderApp } from './renderApp';
export { createTestServices } from './testServices';
export { createTestStore, type TestStore } from './testStore';
export { fillField, pickDate, pressControl } from './userActions';

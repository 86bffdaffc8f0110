export { ROLES } from './roles';

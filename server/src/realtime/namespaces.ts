import { portalNamespace } from './portal-namespace.ts';
import type { NamespaceDefinition } from './socket-types.ts';
import { userNamespace } from './user-namespace.ts';

export const namespaceDefinitions: NamespaceDefinition[] = [userNamespace, portalNamespace];

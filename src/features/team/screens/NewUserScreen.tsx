import type { ReactElement } from 'react';

import { usePermissions } from '@/features/auth';
import { EditorScreen, ForbiddenState } from '@/features/navigation';

import { NewUserForm } from '../components/NewUserForm';

export function NewUserScreen(): ReactElement {
  const { canManageStore } = usePermissions();
  return (
    <EditorScreen title="Add user">
      {canManageStore ? <NewUserForm /> : <ForbiddenState />}
    </EditorScreen>
  );
}

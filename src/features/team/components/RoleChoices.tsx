import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Role } from '@/api/generated';
import { Card, RadioRow } from '@/components/ui';

import { ROLE_ORDER, ROLES } from '../roles';

interface RoleChoicesProps {
  value: Role;
  disabled?: boolean;
  onChange: (role: Role) => unknown;
}

export function RoleChoices({ value, disabled, onChange }: RoleChoicesProps): ReactElement {
  return (
    <Card>
      <View role="radiogroup" aria-label="Role">
        {ROLE_ORDER.map((role) => (
          <RadioRow
            key={role}
            title={ROLES[role].label}
            subtitle={ROLES[role].description}
            checked={role === value}
            disabled={disabled}
            onPress={() => onChange(role)}
          />
        ))}
      </View>
    </Card>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { TeamMember } from '@/api/generated';
import { Badge } from '@/components/ui';

import { ROLES } from '../roles';

export function MemberBadges({ member }: { member: TeamMember }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-1.5 pt-1">
      <Badge {...ROLES[member.role]} />
      {!member.active && <Badge tone="neutral" label="Access removed" />}
    </View>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/theme';

import type { Action } from './action';
import { useIosAnnouncement } from './announcements';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TextLink } from './TextLink';
import { tintClassNames } from './tintClassNames';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  info: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
  accent: 'information-circle-outline',
  neutral: 'information-circle-outline',
};

interface NoticeProps {
  message: string;
  tone?: Tone;
  title?: string;
  icon?: IconName;
  action?: Action;
}

export function Notice({ message, tone = 'info', title, icon, action }: NoticeProps): ReactElement {
  useIosAnnouncement(tone === 'danger' ? message : undefined);
  return (
    <View className={`flex-row gap-2.5 rounded-control px-3.5 py-3 ${tintClassNames[tone]}`}>
      <Icon name={icon ?? DEFAULT_ICONS[tone]} tone={tone} />
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1.5">
        <View
          accessible
          role={tone === 'danger' ? 'alert' : undefined}
          aria-live="polite"
          className="max-w-full grow basis-48"
        >
          {title ? (
            <Text variant="label" weight="semibold" tone={tone}>
              {title}
            </Text>
          ) : null}
          <Text variant="label" weight="regular" tone={tone}>
            {message}
          </Text>
        </View>
        {action && <TextLink {...action} tone={tone} weight="semibold" />}
      </View>
    </View>
  );
}

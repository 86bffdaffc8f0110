import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/theme';

import type { Action } from '../action';
import { Button } from '../Button';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { tintClassNames } from '../tintClassNames';

interface StateMessageProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  children?: ReactNode;
}

function StateMessage({
  icon,
  tone = 'info',
  title,
  message,
  children,
}: StateMessageProps): ReactElement {
  return (
    <View className="grow items-center justify-center px-4 py-10">
      <View
        className={`mb-4 h-[88px] w-[88px] items-center justify-center rounded-full ${tintClassNames[tone]}`}
      >
        <Icon name={icon} size={42} tone={tone} />
      </View>
      <Text role="heading" variant="header" className="text-center">
        {title}
      </Text>
      {message ? (
        <Text tone="muted" className="mt-2 max-w-72 text-center">
          {message}
        </Text>
      ) : null}
      <View className="mt-5 w-full gap-2">{children}</View>
    </View>
  );
}

interface EmptyStateProps extends Omit<StateMessageProps, 'children'> {
  action?: Action;
}

export function EmptyState({ action, ...message }: EmptyStateProps): ReactElement {
  return <StateMessage {...message}>{action && <Button inline {...action} />}</StateMessage>;
}

interface ErrorStateProps {
  title?: string;
  message: string;
  icon?: IconName;
  tone?: Tone;
  onRetry?: () => unknown;
  /** An alternative to retrying, such as "Go back". */
  action?: Action;
}

export function ErrorState({
  title = "Couldn't load this",
  message,
  icon = 'alert-circle-outline',
  onRetry,
  tone = onRetry ? 'danger' : 'neutral',
  action,
}: ErrorStateProps): ReactElement {
  return (
    <StateMessage icon={icon} tone={tone} title={title} message={message}>
      {onRetry && <Button inline label="Retry" icon="refresh" onPress={onRetry} />}
      {action && <Button inline variant={onRetry ? 'text' : 'primary'} {...action} />}
    </StateMessage>
  );
}

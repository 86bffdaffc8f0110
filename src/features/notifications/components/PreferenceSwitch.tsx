import { useState, type ReactElement } from 'react';

import { useApiMutation, useIsOnline } from '@/api';
import type { NotificationType } from '@/api/generated';
import { updateNotificationPreferencesMutation } from '@/api/generated/@tanstack/react-query.gen';
import { SwitchRow, type IconName } from '@/components/ui';
import type { Tone } from '@/theme';

interface PreferenceSwitchProps {
  /** Absent for the main switch. */
  type?: NotificationType;
  savedValue: boolean;
  title: string;
  subtitle: string;
  icon: IconName;
  tone: Tone;
  onEnable?: () => unknown;
}

/** Shows a change at once, and returns to `savedValue` if saving fails. */
export function PreferenceSwitch(props: PreferenceSwitchProps): ReactElement {
  const { type, savedValue, onEnable, ...rowProps } = props;
  const isOnline = useIsOnline();
  const [chosenValue, setChosenValue] = useState<boolean | null>(null);
  const update = useApiMutation({
    ...updateNotificationPreferencesMutation(),
    // Sends quick changes one after another, so that the last one wins.
    scope: { id: 'notificationPreferences' },
  });
  if (chosenValue === savedValue && !update.isPending) setChosenValue(null);

  function saveValue(enabled: boolean): void {
    setChosenValue(enabled);
    const body = type ? { preference: { type, enabled } } : { pushEnabled: enabled };
    update.mutate({ body }, { onError: () => setChosenValue(null) });
    if (enabled) onEnable?.();
  }

  return (
    <SwitchRow
      {...rowProps}
      value={chosenValue ?? savedValue}
      disabled={!isOnline}
      onChange={saveValue}
    />
  );
}

import { useState, type ReactElement } from 'react';
import { Button, Dialog, Portal } from 'react-native-paper';

import type { DatePickerProps } from '@/services';

export function BrowserDatePicker(props: DatePickerProps): ReactElement {
  const { title, value, minimumDate, maximumDate, onConfirm, onCancel } = props;
  const [selectedDate, setSelectedDate] = useState(value);

  return (
    <Portal>
      <Dialog visible onDismiss={onCancel}>
        <Dialog.Title>{title}</Dialog.Title>
        <Dialog.Content>
          <input
            type="date"
            aria-label="Date picker"
            value={selectedDate}
            min={minimumDate}
            max={maximumDate}
            onChange={(event) => setSelectedDate(event.target.value)}
            style={{ colorScheme: 'light dark', fontSize: 16, padding: 12 }}
          />
        </Dialog.Content>
        <Dialog.Actions>
          <Button onPress={onCancel}>Cancel</Button>
          <Button disabled={!selectedDate} onPress={() => onConfirm(selectedDate)}>
            Done
          </Button>
        </Dialog.Actions>
      </Dialog>
    </Portal>
  );
}

import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Modal, Platform, Pressable, View } from 'react-native';
import { Button, Text, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The picker is open while it is mounted. Dates are `YYYY-MM-DD`. */
export interface DatePickerProps {
  title: string;
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  onConfirm: (date: string) => void;
  onCancel: () => void;
}

interface PickerDates {
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
}

// Both conversions use the device's time zone, as the picker does, so the calendar date is kept.
function parseDates({ value, minimumDate, maximumDate }: DatePickerProps): PickerDates {
  // iOS displays an out-of-range value as the nearest limit without reporting a change.
  let clampedValue = value;
  if (minimumDate && value < minimumDate) clampedValue = minimumDate;
  if (maximumDate && value > maximumDate) clampedValue = maximumDate;
  return {
    value: parseISO(clampedValue),
    minimumDate: minimumDate ? parseISO(minimumDate) : undefined,
    maximumDate: maximumDate ? parseISO(maximumDate) : undefined,
  };
}

function formatCalendarDate(date: Date): string {
  return lightFormat(date, 'yyyy-MM-dd');
}

function AndroidDateDialog(props: DatePickerProps): null {
  const getDates = useEffectEvent(() => parseDates(props));
  const confirm = useEffectEvent((date: Date) => props.onConfirm(formatCalendarDate(date)));
  const cancel = useEffectEvent(() => props.onCancel());

  // The library's component reopens the dialog, and resets its selection, on each render.
  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getDates(),
      mode: 'date',
      onValueChange: (_event, date) => confirm(date),
      onDismiss: () => cancel(),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}

function IosDateSheet(props: DatePickerProps): ReactElement {
  const { title, onConfirm, onCancel } = props;
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const dates = parseDates(props);
  const [selectedDate, setSelectedDate] = useState(dates.value);

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View className="flex-1" style={{ backgroundColor: colors.backdrop }}>
        <Pressable accessible={false} className="flex-1" onPress={onCancel} />
        <View
          className="items-center rounded-t-2xl"
          style={{ backgroundColor: colors.surface, paddingBottom: insets.bottom }}
        >
          <View className="flex-row items-center p-2">
            <Button contentStyle={{ minHeight: 44 }} onPress={onCancel}>
              Cancel
            </Button>
            <Text role="heading" variant="titleMedium" style={{ flex: 1, textAlign: 'center' }}>
              {title}
            </Text>
            <Button
              contentStyle={{ minHeight: 44 }}
              onPress={() => onConfirm(formatCalendarDate(selectedDate))}
            >
              Done
            </Button>
          </View>
          <DateTimePicker
            {...dates}
            value={selectedDate}
            mode="date"
            display="inline"
            accentColor={colors.primary}
            onValueChange={(_event, date) => setSelectedDate(date)}
          />
        </View>
      </View>
    </Modal>
  );
}

export function NativeDatePicker(props: DatePickerProps): ReactElement {
  return Platform.OS === 'android' ? <AndroidDateDialog {...props} /> : <IosDateSheet {...props} />;
}

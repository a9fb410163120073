import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform } from 'react-native';

/** Every date is a local day as `YYYY-MM-DD`. */
export type DatePickerProps = {
  value: string;
  minimumDate: string;
  maximumDate: string;
  onChange: (date: string) => void;
  accentColor: string;
  /** Opens Android's dialog on mount. */
  autoOpen: boolean;
  /** Drawn instead of a calendar on Android, where the picker is a dialog. */
  renderDialogButton: (openDialog: () => void) => ReactElement;
};

export function NativeDatePicker(props: DatePickerProps): ReactElement {
  const { value, minimumDate, maximumDate, onChange, accentColor, autoOpen, renderDialogButton } = props;
  const options = {
    mode: 'date' as const,
    // Noon stays on the same day across a daylight saving change.
    value: dayjs(value).hour(12).toDate(),
    minimumDate: dayjs(minimumDate).toDate(),
    maximumDate: dayjs(maximumDate).endOf('day').toDate(),
    onValueChange: (_event: unknown, date: Date) => onChange(dayjs(date).format('YYYY-MM-DD')),
  };
  const openDialog = (): void => DateTimePickerAndroid.open(options);
  const handleMount = useEffectEvent(() => {
    if (autoOpen && Platform.OS === 'android') openDialog();
  });
  useEffect(() => handleMount(), []);

  if (Platform.OS === 'android') return renderDialogButton(openDialog);
  return <DateTimePicker {...options} display="inline" accentColor={accentColor} style={{ alignSelf: 'center' }} />;
}

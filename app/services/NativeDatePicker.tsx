import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';
import { Chip } from '@/components/Chip';
import { useTheme } from '@/theme/ThemeContext';
import { toCalendarDate, toLocalDate } from '@/utils/dates';
import { formatDate } from '@/utils/formatDate';
import type { DatePickerProps } from './services';

export function NativeDatePicker({ accessibilityLabel, value, minDate, maxDate, onChange }: DatePickerProps) {
  const theme = useTheme();
  const pickerProps = {
    value: toLocalDate(value),
    minimumDate: toLocalDate(minDate),
    maximumDate: toLocalDate(maxDate),
    onValueChange: (_event: unknown, date: Date) => onChange(toCalendarDate(date)),
  };

  if (Platform.OS === 'android') {
    return (
      <Chip
        icon="calendar-outline"
        label={formatDate(value)}
        accessibilityLabel={`${accessibilityLabel}, ${formatDate(value)}`}
        onPress={() => DateTimePickerAndroid.open(pickerProps)}
      />
    );
  }
  return (
    <DateTimePicker
      {...pickerProps}
      display="compact"
      accessibilityLabel={accessibilityLabel}
      accentColor={theme.colors.brand}
      themeVariant={theme.name}
    />
  );
}

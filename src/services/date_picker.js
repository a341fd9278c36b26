import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import {Platform, Pressable, StyleSheet, Text} from 'react-native';

function IosDatePicker({
  value,
  minimumDate,
  onChange,
  accessibilityLabel,
  theme,
}) {
  return (
    <DateTimePicker
      mode="date"
      display="compact"
      value={value}
      minimumDate={minimumDate}
      onValueChange={(event, date) => onChange(date)}
      accessibilityLabel={accessibilityLabel}
      accentColor={theme.colors.accent}
      themeVariant={theme.isDark ? 'dark' : 'light'}
    />
  );
}

// Android's picker is a dialog, so the row shows a button that opens it.
function AndroidDatePicker({
  value,
  minimumDate,
  onChange,
  accessibilityLabel,
  theme,
}) {
  const dateText = dayjs(value).format('D MMM YYYY');

  function openDialog() {
    DateTimePickerAndroid.open({
      mode: 'date',
      value,
      minimumDate,
      onValueChange: (event, date) => onChange(date),
    });
  }

  return (
    <Pressable
      accessibilityRole="button"
      accessibilityLabel={accessibilityLabel}
      accessibilityValue={{text: dateText}}
      onPress={openDialog}
      style={({pressed}) => [
        styles.button,
        {backgroundColor: theme.colors.field},
        pressed && styles.pressed,
      ]}>
      <Text style={[styles.date, {color: theme.colors.text}]}>{dateText}</Text>
    </Pressable>
  );
}

export default Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker;

const styles = StyleSheet.create({
  button: {
    minHeight: 44,
    justifyContent: 'center',
    paddingHorizontal: 12,
    borderRadius: 10,
  },
  pressed: {opacity: 0.6},
  date: {fontSize: 16},
});

import dayjs from 'dayjs';
import {Platform, StyleSheet, Switch, View} from 'react-native';
import {formatIsoDate} from '../../utils/goals';
import Card from '../base/card';
import Row from '../base/row';
import {useViews} from '../base/store_context';
import {useTheme} from '../base/theme_context';

const SUGGESTED_DAY_COUNT = 7;

// An iOS switch keeps its white thumb. Android's thumb carries the color, and
// would otherwise take that of the activity's theme.
function getSwitchColors(colors, isOn) {
  return Platform.OS === 'android'
    ? {
        trackColor: {true: `${colors.accent}66`, false: colors.border},
        thumbColor: isOn ? colors.accent : colors.secondaryText,
      }
    : {trackColor: {true: colors.accent, false: colors.border}};
}

// `deadline` is as in a goal, and onChange receives the same.
export default function DeadlineCard({deadline, onChange}) {
  const {DatePicker} = useViews();
  const theme = useTheme();
  const today = dayjs().startOf('day');
  const isOn = deadline !== null;
  const toggleDeadline = () =>
    onChange(
      isOn ? null : formatIsoDate(today.add(SUGGESTED_DAY_COUNT, 'day')),
    );
  const date = dayjs(deadline);

  return (
    <Card>
      {/* The row is the control, because a switch is shorter than a target. */}
      <Row
        role="switch"
        aria-label="Deadline"
        aria-checked={isOn}
        title="Deadline"
        onPress={toggleDeadline}>
        <View aria-hidden style={styles.switch}>
          <Switch value={isOn} {...getSwitchColors(theme.colors, isOn)} />
        </View>
      </Row>
      {isOn && (
        <Row title="Date">
          <DatePicker
            accessibilityLabel="Date"
            value={date.toDate()}
            // A native picker would show a passed deadline as its minimum.
            minimumDate={(date.isBefore(today) ? date : today).toDate()}
            onChange={pickedDate => onChange(formatIsoDate(pickedDate))}
            theme={theme}
          />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({switch: {pointerEvents: 'none'}});

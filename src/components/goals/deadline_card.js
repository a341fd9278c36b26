import dayjs from 'dayjs';
import {Platform, Switch} from 'react-native';
import {toDeadline} from '../../utils/goals';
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
  const toggleDeadline = isOn =>
    onChange(isOn ? toDeadline(today.add(SUGGESTED_DAY_COUNT, 'day')) : null);
  const date = dayjs(deadline);

  return (
    <Card>
      <Row title="Deadline">
        <Switch
          accessible
          accessibilityLabel="Deadline"
          value={deadline !== null}
          onValueChange={toggleDeadline}
          {...getSwitchColors(theme.colors, deadline !== null)}
        />
      </Row>
      {deadline !== null && (
        <Row title="Date">
          <DatePicker
            accessibilityLabel="Date"
            value={date.toDate()}
            // A native picker would show a passed deadline as its minimum.
            minimumDate={(date.isBefore(today) ? date : today).toDate()}
            onChange={pickedDate => onChange(toDeadline(pickedDate))}
            theme={theme}
          />
        </Row>
      )}
    </Card>
  );
}

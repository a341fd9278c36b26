import {StyleSheet, View} from 'react-native';
import {GOAL_KINDS} from '../../utils/goals';
import {useAnnouncement} from '../base/announcement';
import Card from '../base/card';
import Label from '../base/label';
import Row from '../base/row';
import SegmentedControl from '../base/segmented_control';
import TextField from '../base/text_field';

const KIND_OPTIONS = Object.entries(GOAL_KINDS).map(([value, {label}]) => ({
  value,
  label,
}));

// `onChange` receives the changed one of targetText and kind.
export default function TargetCard({
  targetText,
  kind,
  problem,
  onChange,
  onSubmit,
}) {
  useAnnouncement(problem);
  return (
    <Card>
      <View>
        <Row title="Target">
          <TextField
            label="Target"
            placeholder="Enter a number"
            value={targetText}
            onChangeText={text => onChange({targetText: text})}
            onSubmitEditing={onSubmit}
            inputMode="numeric"
            returnKeyType="done"
            selectTextOnFocus
            style={styles.field}
          />
        </Row>
        {problem ? (
          <Label
            role="alert"
            variant="caption"
            color="danger"
            style={styles.problem}>
            {problem}
          </Label>
        ) : null}
      </View>
      <Row title="Count" style={styles.wrapping}>
        <SegmentedControl
          label="Count"
          options={KIND_OPTIONS}
          value={kind}
          onChange={value => onChange({kind: value})}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  field: {
    flexGrow: 8,
    flexBasis: 0,
    paddingHorizontal: 4,
    textAlign: 'right',
    fontWeight: '600',
    backgroundColor: 'transparent',
  },
  problem: {paddingHorizontal: 14, paddingBottom: 12, textAlign: 'right'},
  wrapping: {flexWrap: 'wrap', rowGap: 0, paddingVertical: 2},
});

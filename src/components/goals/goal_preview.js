import {StyleSheet, View} from 'react-native';
import {MAX_BAR_FONT_SCALE} from '../../theme/metrics';
import {formatCount} from '../../utils/formatting';
import {describeGoal, getGoalProgress, GOAL_KINDS} from '../../utils/goals';
import Label from '../base/label';
import {useIsWindowShort} from '../base/short_window';
import GoalRing from './goal_ring';
import GoalStatus from './goal_status';

const RING_SIZE = 156;
const NO_PROGRESS = {ratio: 0, status: 'under', isOverdue: false};

function Gauge({progress, title, subtitle, children}) {
  const isWindowShort = useIsWindowShort();
  const labelProps = {
    numberOfLines: 2,
    maxFontSizeMultiplier: MAX_BAR_FONT_SCALE,
    style: styles.ringLabel,
  };
  return (
    <View accessible style={styles.gauge}>
      {!isWindowShort && (
        <GoalRing progress={progress} size={RING_SIZE} strokeWidth={12}>
          <Label
            variant={title.length > 5 ? 'header' : 'title'}
            {...labelProps}
            numberOfLines={1}>
            {title}
          </Label>
          <Label variant="caption" color="secondaryText" {...labelProps}>
            {subtitle}
          </Label>
        </GoalRing>
      )}
      <Label variant="caption" color="secondaryText" style={styles.footnote}>
        {children}
      </Label>
    </View>
  );
}

// The sheet's progress toward the goal being edited, whose target is undefined
// while the typed one is invalid.
export default function GoalPreview({goal, counts}) {
  if (goal.target === undefined) {
    const {unit, countField} = GOAL_KINDS[goal.kind];
    return (
      <Gauge progress={NO_PROGRESS} title="–" subtitle="No target yet">
        {formatCount(counts[countField], unit)} so far
      </Gauge>
    );
  }
  const progress = getGoalProgress(goal, counts);
  const labels = describeGoal(goal, progress);
  return (
    <Gauge
      progress={progress}
      title={labels.percentLabel}
      subtitle={labels.remainderLabel ?? 'Done'}>
      <GoalStatus progress={progress}>{labels.statusLabel}</GoalStatus>
      {` · ${labels.dailyLabel ?? labels.amountLabel}`}
    </Gauge>
  );
}

const styles = StyleSheet.create({
  gauge: {alignItems: 'center', gap: 12, paddingTop: 8},
  ringLabel: {maxWidth: RING_SIZE - 40, textAlign: 'center'},
  footnote: {textAlign: 'center'},
});

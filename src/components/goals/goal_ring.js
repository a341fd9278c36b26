import {StyleSheet, View} from 'react-native';
import ProgressRing from '../base/progress_ring';

// The name of the theme token for a result of getGoalProgress.
export function getProgressColor({status, isOverdue}) {
  if (isOverdue || status === 'over') {
    return 'danger';
  }
  return status === 'met' ? 'success' : 'accent';
}

// A goal's progress as a ring, with `children` at its center.
export default function GoalRing({progress, size, strokeWidth, children}) {
  return (
    <View>
      <ProgressRing
        ratio={progress.ratio}
        size={size}
        strokeWidth={strokeWidth}
        color={getProgressColor(progress)}
      />
      <View style={styles.center}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  center: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

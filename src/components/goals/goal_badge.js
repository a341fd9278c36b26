import Icon from '../base/icon';
import Label from '../base/label';
import GoalRing, {getProgressColor} from './goal_ring';

// A small ring whose center mark gives the status without relying on color.
export default function GoalBadge({progress, size}) {
  const color = getProgressColor(progress);
  return (
    <GoalRing progress={progress} size={size}>
      {color === 'success' && (
        <Icon name="check" size={size / 2} strokeWidth={3} color={color} />
      )}
      {color === 'danger' && (
        <Label
          aria-hidden
          variant="header"
          color={color}
          allowFontScaling={false}
          style={{fontSize: size * 0.45, lineHeight: size * 0.6}}>
          !
        </Label>
      )}
    </GoalRing>
  );
}

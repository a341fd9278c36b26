import Label from '../base/label';
import {getProgressColor} from './goal_ring';

// A goal's status text, which is colored only for success or danger.
export default function GoalStatus({progress, children}) {
  const color = getProgressColor(progress);
  return (
    <Label
      variant="captionTitle"
      color={color === 'accent' ? 'secondaryText' : color}>
      {children}
    </Label>
  );
}

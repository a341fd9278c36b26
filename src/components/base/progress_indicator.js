import {ActivityIndicator} from 'react-native';
import ProgressRing from './progress_ring';
import {useTheme} from './theme_context';

// A small ring, or a spinner while `ratio` is null.
export default function ProgressIndicator({ratio}) {
  const {colors} = useTheme();
  return ratio === null ? (
    <ActivityIndicator color={colors.accent} />
  ) : (
    <ProgressRing ratio={ratio} size={20} />
  );
}

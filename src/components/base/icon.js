import {ICONS} from './icon_table';
import {useTheme} from './theme_context';

// `color` is the name of a theme token.
export default function Icon({
  name,
  size = 22,
  color = 'accent',
  strokeWidth = 1.8,
}) {
  const {colors} = useTheme();
  const LucideIcon = ICONS[name];
  return (
    <LucideIcon
      size={size}
      color={colors[color]}
      strokeWidth={strokeWidth}
      aria-hidden
    />
  );
}

import Svg, {Circle} from 'react-native-svg';
import {useTheme} from './theme_context';

// `ratio` is from 0 to 1, and `color` is the name of a theme token.
export default function ProgressRing({
  ratio,
  size = 24,
  strokeWidth = size / 7,
  color = 'accent',
}) {
  const {colors} = useTheme();
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = {
    cx: center,
    cy: center,
    r: radius,
    strokeWidth,
    fill: 'none',
  };
  return (
    <Svg width={size} height={size} aria-hidden>
      <Circle {...circleProps} stroke={colors.border} />
      {ratio > 0 && (
        <Circle
          {...circleProps}
          stroke={colors[color]}
          strokeLinecap="round"
          strokeDasharray={`${
            circumference * Math.min(ratio, 1)
          } ${circumference}`}
          transform={`rotate(-90 ${center} ${center})`}
        />
      )}
    </Svg>
  );
}

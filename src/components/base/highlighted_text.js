import {Text} from 'react-native';
import Label from './label';
import {createStylesHook} from './theme_context';

// A Label whose `ranges`, ordered [{from, to}], are marked as matches.
export default function HighlightedText({
  text,
  ranges,
  matchStyle,
  ...labelProps
}) {
  const styles = useStyles();
  const parts = [];
  let offset = 0;
  for (const {from, to} of ranges) {
    parts.push(
      text.slice(offset, from),
      <Text key={from} style={matchStyle ?? styles.match}>
        {text.slice(from, to)}
      </Text>,
    );
    offset = to;
  }
  return <Label {...labelProps}>{[...parts, text.slice(offset)]}</Label>;
}

const useStyles = createStylesHook(colors => ({
  match: {color: colors.text, backgroundColor: colors.highlight},
}));

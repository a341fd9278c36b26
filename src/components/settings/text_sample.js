import {observer} from 'mobx-react';
import {Text, View} from 'react-native';
import {FONTS, HEADING_FONT_ID, MONOSPACE_FONT_ID} from '../../theme/fonts';
import {CARD_RADIUS} from '../../theme/metrics';
import Label from '../base/label';
import {useStore} from '../base/store_context';
import {createStylesHook} from '../base/theme_context';

// The width of an average character, in units of the font size.
const CHARACTER_WIDTH_RATIO = 0.55;

// The page as the settings draw it. `showsAllElements` adds a quote, code and a table.
function TextSample({showsAllElements = false}) {
  const styles = useStyles();
  const {settings} = useStore();
  const {size, lineSpacing, columnWidth, font} = settings;
  const getColorStyle = element => ({color: settings.getElementColor(element)});
  const textStyle = {
    maxWidth: columnWidth * size * CHARACTER_WIDTH_RATIO,
    fontFamily: FONTS[font].nativeRegular,
    fontSize: size,
    lineHeight: size * lineSpacing,
  };
  const headingStyle = {fontSize: size * 1.2, lineHeight: size * 1.6};
  const smallStyle = {fontSize: size * 0.88, lineHeight: size * 1.3};

  return (
    <View accessible aria-label="Sample of the page" style={styles.page}>
      <Label style={[styles.heading, headingStyle, getColorStyle('heading')]}>
        A quiet page
      </Label>
      <Label style={textStyle}>
        {showsAllElements ? 'Text with ' : 'Text looks like this, with '}
        <Text style={[styles.link, getColorStyle('link')]}>a link</Text>
        {showsAllElements ? ' and ' : ' to follow when the chapter is done.'}
        {showsAllElements && (
          <Text style={[styles.code, smallStyle, getColorStyle('code')]}>
            code
          </Text>
        )}
      </Label>
      {showsAllElements && (
        <>
          <View style={styles.quote}>
            <Label style={[textStyle, getColorStyle('quote')]}>
              A short quotation.
            </Label>
          </View>
          <View style={styles.table}>
            {['A table', 'Two cells'].map(text => (
              <View key={text} style={styles.cell}>
                <Label style={[smallStyle, getColorStyle('table')]}>
                  {text}
                </Label>
              </View>
            ))}
          </View>
        </>
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  page: {
    gap: 4,
    padding: 14,
    borderRadius: CARD_RADIUS,
    backgroundColor: colors.background,
  },
  heading: {fontFamily: FONTS[HEADING_FONT_ID].nativeBold},
  link: {textDecorationLine: 'underline'},
  code: {
    fontFamily: FONTS[MONOSPACE_FONT_ID].nativeRegular,
    backgroundColor: colors.code,
  },
  quote: {paddingLeft: 12, borderLeftWidth: 3, borderLeftColor: colors.accent},
  table: {
    flexDirection: 'row',
    marginTop: 6,
    borderLeftWidth: 1,
    borderColor: colors.border,
  },
  cell: {
    flex: 1,
    padding: 8,
    borderWidth: 1,
    borderLeftWidth: 0,
    borderColor: colors.border,
  },
}));

export default observer(TextSample);

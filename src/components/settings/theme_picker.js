import {observer} from 'mobx-react';
import {StyleSheet, Text, View} from 'react-native';
import {FONTS} from '../../theme/fonts';
import {CARD_RADIUS, MAX_BAR_FONT_SCALE} from '../../theme/metrics';
import {resolveTheme, THEMES} from '../../theme/themes';
import Label from '../base/label';
import {useStore} from '../base/store_context';
import {useTheme} from '../base/theme_context';
import Touchable from '../base/touchable';

const MAX_THREE_COLUMN_FONT_SCALE = 1.15;

const ThemeTile = observer(function ThemeTile({themeId}) {
  const {layout, settings} = useStore();
  const selectionColor = useTheme().colors.accent;
  const {colors} = resolveTheme(themeId, layout.colorScheme);
  const {label, fontId} = THEMES[themeId];
  const isSelected = settings.theme === themeId;
  const fontFamily = FONTS[fontId].nativeBold ?? FONTS[fontId].nativeRegular;
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => settings.selectTheme(themeId)}
      style={[
        styles.tile,
        layout.fontScale > MAX_THREE_COLUMN_FONT_SCALE && styles.wideTile,
        {backgroundColor: colors.background, borderColor: colors.border},
      ]}>
      <Label
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={[styles.letters, {fontFamily, color: colors.text}]}>
        A<Text style={{color: colors.accent}}>a</Text>
      </Label>
      <Label variant="caption" style={{color: colors.text}}>
        {label}
      </Label>
      {isSelected && (
        <View style={[styles.outline, {borderColor: selectionColor}]} />
      )}
    </Touchable>
  );
});

export default function ThemePicker() {
  return (
    <View role="radiogroup" aria-label="Theme" style={styles.grid}>
      {Object.keys(THEMES).map(themeId => (
        <ThemeTile key={themeId} themeId={themeId} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    padding: 10,
    borderWidth: 1,
    borderRadius: CARD_RADIUS,
  },
  wideTile: {flexBasis: '45%'},
  letters: {fontSize: 20, lineHeight: 28},
  outline: {
    position: 'absolute',
    inset: -1,
    borderWidth: 2,
    borderRadius: CARD_RADIUS,
  },
});

import Slider from '@react-native-community/slider';
import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {MIN_TARGET_SIZE} from '../../theme/metrics';
import {
  formatSetting,
  NUMBER_SETTINGS,
  roundSetting,
} from '../../utils/setting_rules';
import Label from '../base/label';
import {useStore} from '../base/store_context';
import {useTheme} from '../base/theme_context';
import Touchable from '../base/touchable';

// A tap on the value sets it without dragging.
function SliderRow({name}) {
  const {colors} = useTheme();
  const {settings} = useStore();
  const {label, min, max, decimalCount} = NUMBER_SETTINGS[name];
  const valueText = formatSetting(name, settings[name]);
  return (
    <View style={styles.row}>
      <Label style={styles.label}>{label}</Label>
      <Slider
        // The native slider ignores aria-label.
        accessibilityLabel={label}
        minimumValue={min}
        maximumValue={max}
        step={10 ** -decimalCount}
        value={settings[name]}
        onValueChange={value =>
          settings.previewSettings({[name]: roundSetting(name, value)})
        }
        onSlidingComplete={value =>
          settings.updateSettings({[name]: roundSetting(name, value)})
        }
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.border}
        thumbTintColor={colors.accent}
        style={styles.slider}
      />
      <Touchable
        aria-label={`${label}: ${valueText}`}
        onPress={() => settings.promptForNumber(name)}
        style={styles.value}>
        <Label color="secondaryText">{valueText}</Label>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingHorizontal: 14,
  },
  label: {minWidth: 116, paddingVertical: 8, paddingRight: 8},
  slider: {flexGrow: 1, flexBasis: 96, height: MIN_TARGET_SIZE},
  value: {alignItems: 'flex-end', justifyContent: 'center'},
});

export default observer(SliderRow);

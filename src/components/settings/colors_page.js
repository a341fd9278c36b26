import {observer} from 'mobx-react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {SWATCHES} from '../../theme/swatches';
import {COLOR_ELEMENTS} from '../../utils/setting_rules';
import Button from '../base/button';
import Card from '../base/card';
import Row from '../base/row';
import {useStore} from '../base/store_context';
import {useTheme} from '../base/theme_context';
import Touchable from '../base/touchable';
import PageContent from './page_content';
import TextSample from './text_sample';

// In a narrower window, seven targets do not fit in a row.
const ONE_ROW_MIN_WIDTH = 352;

function Swatch({label, color, isSelected, onPress}) {
  const isOneRow = useWindowDimensions().width >= ONE_ROW_MIN_WIDTH;
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.swatch, isOneRow ? styles.rowSwatch : styles.gridSwatch]}>
      <View style={[styles.ring, isSelected && {borderColor: color}]}>
        <View style={[styles.disc, {backgroundColor: color}]} />
      </View>
    </Touchable>
  );
}

const ElementCard = observer(function ElementCard({element}) {
  const {colors, isDark} = useTheme();
  const {settings} = useStore();
  const {label, token} = COLOR_ELEMENTS[element];
  const override = settings.elementColors[element] ?? null;
  const options = [
    {name: 'Theme colour', value: null},
    ...SWATCHES.map(swatch => ({
      name: swatch.label,
      value: isDark ? swatch.dark : swatch.light,
    })),
  ];
  return (
    <Card style={styles.card}>
      <Row
        title={label}
        value={settings.getElementColor(element)}
        trailingIcon="pencil"
        onPress={() => settings.promptForColor(element)}
      />
      <View role="radiogroup" aria-label={label} style={styles.swatches}>
        {options.map(({name, value}) => (
          <Swatch
            key={name}
            label={`${label}: ${name}`}
            color={value ?? colors[token]}
            isSelected={value === override}
            onPress={() => settings.setElementColor(element, value)}
          />
        ))}
      </View>
    </Card>
  );
});

function ColorsPage() {
  const {settings} = useStore();
  return (
    <PageContent sample={<TextSample showsAllElements />}>
      {Object.keys(COLOR_ELEMENTS).map(element => (
        <ElementCard key={element} element={element} />
      ))}
      <Button
        label="Reset Colours"
        variant="secondary"
        disabled={Object.keys(settings.colors).length === 0}
        onPress={() => settings.updateSettings({colors: {}})}
        style={styles.card}
      />
    </PageContent>
  );
}

const styles = StyleSheet.create({
  card: {marginTop: 12},
  swatches: {flexDirection: 'row', flexWrap: 'wrap', paddingVertical: 6},
  swatch: {alignItems: 'center', justifyContent: 'center'},
  rowSwatch: {flexGrow: 1},
  gridSwatch: {width: '25%'},
  ring: {
    padding: 2,
    borderWidth: 2,
    borderRadius: 18,
    borderColor: 'transparent',
  },
  disc: {width: 26, height: 26, borderRadius: 13},
});

export default observer(ColorsPage);

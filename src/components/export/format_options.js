import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {EXPORT_FORMATS} from '../../export/formats';
import {PAPER_SIZES} from '../../export/styles/page_layout';
import {MAX_BAR_FONT_SCALE, SCREEN_MARGIN} from '../../theme/metrics';
import {formatCount} from '../../utils/formatting';
import Label from '../base/label';
import SegmentedControl from '../base/segmented_control';
import {useStore} from '../base/store_context';

function listOptions(table) {
  return Object.entries(table).map(([value, {label}]) => ({value, label}));
}

const FORMAT_OPTIONS = listOptions(EXPORT_FORMATS);
const PAPER_OPTIONS = listOptions(PAPER_SIZES);

// The format, and under it the name of the file beside its paper size. HTML has a
// paper size too: it sets the file's column width and its printed page.
function FormatOptions() {
  const {export: exportStore, settings} = useStore();
  const textProps = {
    numberOfLines: 1,
    maxFontSizeMultiplier: MAX_BAR_FONT_SCALE,
  };
  return (
    <View style={styles.container}>
      <SegmentedControl
        label="Format"
        hasEqualSegments
        options={FORMAT_OPTIONS}
        value={settings.exportFormat}
        onChange={exportStore.selectFormat}
      />
      <View style={styles.row}>
        <View style={styles.file}>
          <View accessible style={styles.fileName}>
            <Label variant="captionTitle" style={styles.title} {...textProps}>
              {exportStore.title}
            </Label>
            <Label
              variant="captionTitle"
              style={styles.extension}
              {...textProps}>
              {EXPORT_FORMATS[settings.exportFormat].extension}
            </Label>
          </View>
          {exportStore.isGroup && (
            <Label variant="caption" color="secondaryText" {...textProps}>
              {`${formatCount(
                exportStore.sheetPaths.length,
                'sheet',
              )}, in name order`}
            </Label>
          )}
        </View>
        <SegmentedControl
          label="Paper size"
          options={PAPER_OPTIONS}
          value={settings.paperSize}
          onChange={paperSize => settings.updateSettings({paperSize})}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {paddingHorizontal: SCREEN_MARGIN},
  row: {flexDirection: 'row', alignItems: 'center', gap: 12},
  file: {flex: 1, paddingLeft: 4},
  fileName: {flexDirection: 'row'},
  title: {flexShrink: 1},
  extension: {flexShrink: 0},
});

export default observer(FormatOptions);

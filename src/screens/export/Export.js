import {useEffect} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {ModalFooter} from '../../components/base/modal_body';
import ModalScreen from '../../components/base/modal_screen';
import {useStore} from '../../components/base/store_context';
import {createStylesHook} from '../../components/base/theme_context';
import ExportButton from '../../components/export/export_button';
import ExportNotice from '../../components/export/export_notice';
import ExportPreview from '../../components/export/export_preview';
import FormatOptions from '../../components/export/format_options';
import PrintButton from '../../components/export/print_button';
import StylePicker from '../../components/export/style_picker';
import CloseButton from '../../components/header/close_button';

// From these window widths, the options are a column beside the preview.
const MIN_WIDE_WIDTHS = {landscape: 560, portrait: 800};
const OPTIONS_COLUMN_WIDTH = 344;

export default function ExportScreen() {
  const styles = useStyles();
  const exportStore = useStore().export;
  const {width, height} = useWindowDimensions();
  const isSideBySide =
    width >= MIN_WIDE_WIDTHS[width > height ? 'landscape' : 'portrait'];

  useEffect(() => exportStore.closeExport, [exportStore]);

  const preview = (
    <View style={styles.fill}>
      <View style={styles.fill}>
        <ExportPreview />
      </View>
      <ExportNotice />
    </View>
  );
  const footer = (
    <ModalFooter>
      <ExportButton />
    </ModalFooter>
  );

  return (
    <ModalScreen
      title="Export"
      leading={<CloseButton label="Cancel" />}
      trailing={<PrintButton />}
      isWide={isSideBySide}>
      {isSideBySide ? (
        <View style={styles.columns}>
          {preview}
          <View style={styles.optionsColumn}>
            <ScrollView contentContainerStyle={styles.options}>
              <FormatOptions />
              <StylePicker isGrid />
            </ScrollView>
            {footer}
          </View>
        </View>
      ) : (
        <>
          <FormatOptions />
          {preview}
          <StylePicker />
          {footer}
        </>
      )}
    </ModalScreen>
  );
}

const useStyles = createStylesHook(colors => ({
  fill: {flex: 1},
  columns: {flex: 1, flexDirection: 'row'},
  optionsColumn: {
    width: OPTIONS_COLUMN_WIDTH,
    borderLeftWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
  options: {gap: 12, paddingVertical: 8},
}));

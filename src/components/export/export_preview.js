import {observer} from 'mobx-react';
import {useMemo, useReducer} from 'react';
import {EXPORT_FORMATS} from '../../export/formats';
import {formatPreviewPage} from '../../export/html/preview_page';
import {EXPORT_STYLES} from '../../export/styles/export_styles';
import {getPageLayout} from '../../export/styles/page_layout';
import {CARD_RADIUS, SCREEN_MARGIN} from '../../theme/metrics';
import Button from '../base/button';
import EmptyState from '../base/empty_state';
import LoadingState from '../base/loading_state';
import LocalWebView from '../base/local_web_view';
import {useStore} from '../base/store_context';
import {createStylesHook, useTheme} from '../base/theme_context';

function PreviewPage({excerpt, title, styleId, paperSize, isPaged}) {
  const styles = useStyles();
  const backgroundColor = useTheme().colors.canvas;
  // The system kills web views under memory pressure; a new key restarts this one.
  const [restartCount, restartWebView] = useReducer(count => count + 1, 0);
  const source = useMemo(() => {
    const style = EXPORT_STYLES[styleId];
    const layout = getPageLayout(style, paperSize);
    return {
      html: formatPreviewPage({
        excerpt,
        title,
        style,
        layout,
        isPaged,
        backgroundColor,
      }),
    };
  }, [excerpt, title, styleId, paperSize, isPaged, backgroundColor]);

  return (
    <LocalWebView
      key={restartCount}
      source={source}
      accessibilityLabel="Preview"
      dataDetectorTypes="none"
      textZoom={100}
      onContentProcessDidTerminate={restartWebView}
      onRenderProcessGone={restartWebView}
      style={styles.webView}
      containerStyle={!isPaged && styles.webPage}
    />
  );
}

function ExportPreview() {
  const {export: exportStore, settings} = useStore();
  const {excerpt, previewFailure, isGroup} = exportStore;

  if (previewFailure !== null) {
    return (
      <EmptyState
        icon="file-x"
        title="Couldn't show a preview"
        message={previewFailure}>
        <Button
          label="Try Again"
          variant="secondary"
          onPress={() => exportStore.loadPreview()}
        />
      </EmptyState>
    );
  }
  if (excerpt === null) {
    return <LoadingState message="Preparing the preview…" />;
  }
  if (excerpt.isEmpty) {
    return (
      <EmptyState
        icon="file-text"
        title="Nothing to export yet"
        message={`Write something in this ${
          isGroup ? 'group' : 'sheet'
        } first. Comments and front matter aren't exported.`}
      />
    );
  }
  return (
    <PreviewPage
      excerpt={excerpt}
      title={exportStore.title}
      styleId={settings.exportStyle}
      paperSize={settings.paperSize}
      isPaged={EXPORT_FORMATS[settings.exportFormat].isPaged}
    />
  );
}

const useStyles = createStylesHook(colors => ({
  webView: {backgroundColor: colors.canvas},
  webPage: {
    margin: SCREEN_MARGIN,
    overflow: 'hidden',
    borderRadius: CARD_RADIUS,
  },
}));

export default observer(ExportPreview);

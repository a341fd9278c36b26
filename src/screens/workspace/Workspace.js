import {observer} from 'mobx-react';
import {useMemo} from 'react';
import {Animated, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStore} from '../../components/base/store_context';
import {createStylesHook} from '../../components/base/theme_context';
import EditorPane from '../../components/editor/editor_pane';
import LibraryPane from '../../components/library/library_pane';
import TreeColumn from '../../components/library/tree_column';
import {useEditorSlide} from '../../components/workspace/editor_slide';
import {LIBRARY_PANE_WIDTH, TREE_COLUMN_WIDTH} from '../../stores/Layout';

// The Library and the editor: side by side on a tablet, stacked on a phone. The
// editor keeps its position in this tree, so its web view and the undo histories
// survive going back, rotating and resizing.
function WorkspaceScreen() {
  const styles = useStyles();
  const {layout} = useStore();
  const insets = useSafeAreaInsets();
  const {isTablet, isLibraryVisible, isEditorVisible, windowWidth} = layout;
  const {hiddenRatio, edgeSwipe} = useEditorSlide({
    isOnTop: isEditorVisible,
    isAnimated: !isTablet && !layout.isMotionReduced,
    isSwipeEnabled: !isTablet,
    width: windowWidth,
    onSwipeBack: layout.showLibrary,
  });
  const slideStyle = useMemo(
    () => ({
      transform: [{translateX: Animated.multiply(hiddenRatio, windowWidth)}],
    }),
    [hiddenRatio, windowWidth],
  );
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingLeft: isTablet ? 0 : insets.left,
    paddingRight: isTablet ? 0 : insets.right,
  };

  return (
    <View id="workspace" style={styles.workspace}>
      {isLibraryVisible && layout.hasTreeColumn && (
        <View style={[styles.treeColumn, safeAreaPadding]}>
          <TreeColumn />
        </View>
      )}
      <View
        aria-hidden={!isLibraryVisible}
        style={[
          isTablet ? styles.libraryColumn : styles.fill,
          isTablet && !isLibraryVisible && styles.hidden,
          safeAreaPadding,
        ]}>
        <LibraryPane />
      </View>
      <GestureDetector gesture={edgeSwipe}>
        <Animated.View
          aria-hidden={!isEditorVisible}
          style={[
            styles.editor,
            isTablet ? styles.fill : styles.stacked,
            safeAreaPadding,
            slideStyle,
          ]}>
          <EditorPane />
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createStylesHook(colors => {
  const divider = {borderRightWidth: 1, borderRightColor: colors.border};
  return {
    workspace: {
      flex: 1,
      flexDirection: 'row',
      overflow: 'hidden',
      backgroundColor: colors.canvas,
    },
    treeColumn: {width: TREE_COLUMN_WIDTH, ...divider},
    libraryColumn: {width: LIBRARY_PANE_WIDTH, ...divider},
    editor: {backgroundColor: colors.background},
    fill: {flex: 1},
    stacked: {position: 'absolute', inset: 0},
    // Off screen and not collapsed, so that its list keeps its size and position.
    hidden: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      left: -LIBRARY_PANE_WIDTH,
    },
  };
});

export default observer(WorkspaceScreen);

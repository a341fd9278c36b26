import {observer} from 'mobx-react';
import {useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {MIN_TARGET_SIZE} from '../../theme/metrics';
import {useStore} from '../base/store_context';
import {createStylesHook} from '../base/theme_context';

// xSign and ySign point away from the image's center.
const CORNERS = [
  {name: 'topLeft', xSign: -1, ySign: -1},
  {name: 'topRight', xSign: 1, ySign: -1},
  {name: 'bottomLeft', xSign: -1, ySign: 1},
  {name: 'bottomRight', xSign: 1, ySign: 1},
];

// The aspect ratio is fixed, so the axis that was dragged further sets the width.
function getDraggedWidth(
  {width, height},
  corner,
  {translationX, translationY},
) {
  const horizontalChange = translationX * corner.xSign;
  const verticalChange = (translationY * corner.ySign * width) / height;
  const isHorizontal = Math.abs(horizontalChange) >= Math.abs(verticalChange);
  return width + (isHorizontal ? horizontalChange : verticalChange);
}

function createResizeGesture(images, corner) {
  let startRectangle = null;
  return Gesture.Pan()
    .withTestId(`${corner.name}ResizeHandle`)
    .runOnJS(true)
    .minDistance(1)
    .onStart(() => {
      startRectangle = images.rectangle;
    })
    .onUpdate(event =>
      images.previewWidth(getDraggedWidth(startRectangle, corner, event)),
    )
    .onEnd(event =>
      images.commitWidth(getDraggedWidth(startRectangle, corner, event)),
    );
}

// A handle whose corner is outside the page, or too near its edge, moves along the
// image's side. It never overlaps the other handle of that side.
function getHandleCenterY({y, height}, corner, pageHeight) {
  const margin = MIN_TARGET_SIZE / 2;
  const bottom = y + height;
  return corner.ySign > 0
    ? Math.min(bottom, Math.max(pageHeight - margin, y + MIN_TARGET_SIZE))
    : Math.max(y, Math.min(margin, bottom - MIN_TARGET_SIZE));
}

function ResizeHandle({corner, rectangle, pageHeight}) {
  const {x, width} = rectangle;
  const styles = useStyles();
  const {images} = useStore();
  const gesture = useMemo(
    () => createResizeGesture(images, corner),
    [images, corner],
  );
  const position = {
    left: x + (corner.xSign > 0 ? width : 0) - MIN_TARGET_SIZE / 2,
    top: getHandleCenterY(rectangle, corner, pageHeight) - MIN_TARGET_SIZE / 2,
  };
  return (
    <GestureDetector gesture={gesture}>
      <View
        aria-hidden
        testID={`${corner.name}ResizeHandle`}
        collapsable={false}
        style={[styles.handle, position]}>
        <View style={styles.knob} />
      </View>
    </GestureDetector>
  );
}

// Overlays the web view. ImageToolbar does the same without dragging.
function ResizeHandles() {
  const {rectangle} = useStore().images;
  const [pageHeight, setPageHeight] = useState(Infinity);
  if (rectangle === null) {
    return null;
  }
  return (
    <View
      pointerEvents="box-none"
      onLayout={({nativeEvent}) => setPageHeight(nativeEvent.layout.height)}
      style={StyleSheet.absoluteFill}>
      {CORNERS.map(corner => (
        <ResizeHandle
          key={corner.name}
          corner={corner}
          rectangle={rectangle}
          pageHeight={pageHeight}
        />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  handle: {
    position: 'absolute',
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  knob: {
    width: 18,
    height: 18,
    borderRadius: 9,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.card,
  },
}));

export default observer(ResizeHandles);

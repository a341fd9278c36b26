import {observer} from 'mobx-react';
import {StyleSheet} from 'react-native';
import Stepper from '../base/stepper';
import {useStore} from '../base/store_context';
import TextButton from '../header/text_button';
import ToolbarFrame from '../keyboard/toolbar_frame';

const WIDTH_STEP = 40;

function ImageToolbar() {
  const {images} = useStore();
  const width = Math.round(images.rectangle.width);
  const createButton = (label, step) => ({
    label,
    disabled: images.clampWidth(width + step) === width,
    onPress: () => images.commitWidth(width + step),
  });
  return (
    <ToolbarFrame label="Picture" style={styles.bar}>
      <Stepper
        text={`Width ${width}`}
        minusButton={createButton('Make picture smaller', -WIDTH_STEP)}
        plusButton={createButton('Make picture larger', WIDTH_STEP)}
      />
      <TextButton label="Done" isPrimary onPress={images.clearSelection} />
    </ToolbarFrame>
  );
}

const styles = StyleSheet.create({
  bar: {justifyContent: 'space-between', paddingLeft: 12, paddingRight: 4},
});

export default observer(ImageToolbar);

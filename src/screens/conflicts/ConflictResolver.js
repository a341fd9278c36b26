import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {useAnnouncement} from '../../components/base/announcement';
import Icon from '../../components/base/icon';
import Label from '../../components/base/label';
import ModalBody from '../../components/base/modal_body';
import ModalScreen from '../../components/base/modal_screen';
import {useStore} from '../../components/base/store_context';
import ChoiceButtons from '../../components/conflicts/choice_buttons';
import SideBySide from '../../components/conflicts/side_by_side';
import CloseButton from '../../components/header/close_button';
import {MAX_BAR_FONT_SCALE} from '../../theme/metrics';
import {getSheetName} from '../../utils/paths';

// In a shorter window the introduction would leave no height for the texts.
const MIN_INTRODUCTION_WINDOW_HEIGHT = 600;
const MIN_WIDE_WINDOW_WIDTH = 600;

const TAB_INTRODUCTION = {
  title: 'This sheet changed elsewhere',
  message: 'Choose what to keep. The other text stays in Versions.',
};
const COPY_INTRODUCTION = {
  title: 'Your sync app made a copy',
  message:
    'Mine is the sheet, and Theirs is the copy. The other text stays in Versions.',
};

function ConflictResolverScreen() {
  const {conflicts, layout} = useStore();
  const {conflict} = conflicts;
  const {title, message} = conflict.tab ? TAB_INTRODUCTION : COPY_INTRODUCTION;
  const {windowWidth, windowHeight, fontScale} = layout;
  const hasIntroduction =
    windowHeight / fontScale >= MIN_INTRODUCTION_WINDOW_HEIGHT;
  const isWide = windowWidth >= MIN_WIDE_WINDOW_WIDTH;
  useAnnouncement(title);
  return (
    <ModalScreen
      isWide
      title={getSheetName(conflict.path)}
      label={title}
      leading={<CloseButton label="Later" />}>
      <ModalBody>
        {hasIntroduction ? (
          <View style={styles.introduction}>
            <View style={styles.titleRow}>
              {isWide && <Icon name="git-compare-arrows" size={24} />}
              <Label role="heading" variant="headline" style={styles.title}>
                {title}
              </Label>
            </View>
            <Label variant="body" color="secondaryText">
              {message}
            </Label>
          </View>
        ) : (
          <Label
            variant="captionTitle"
            color="secondaryText"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.summary}>
            {title}
          </Label>
        )}
        <SideBySide conflict={conflict} isNarrow={!isWide} />
        <ChoiceButtons isOneRow={isWide} />
      </ModalBody>
    </ModalScreen>
  );
}

const styles = StyleSheet.create({
  titleRow: {flexDirection: 'row', alignItems: 'center', gap: 8},
  title: {flex: 1},
  introduction: {gap: 4, padding: 4},
  summary: {marginTop: -12, marginBottom: -4, textAlign: 'center'},
});

export default observer(ConflictResolverScreen);

import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {FONTS} from '../../theme/fonts';
import {COLOR_ELEMENTS} from '../../utils/setting_rules';
import Card from '../base/card';
import Row from '../base/row';
import SectionTitle from '../base/section_title';
import {useStore} from '../base/store_context';
import PageContent from './page_content';
import SliderRow from './slider_row';
import TextSample from './text_sample';
import ThemePicker from './theme_picker';

function MainPage({onOpenPage}) {
  const {library, settings} = useStore();
  const getLinkProps = onPress => ({trailingIcon: 'chevron-right', onPress});
  return (
    <PageContent sample={<TextSample />}>
      <SectionTitle>Theme</SectionTitle>
      <ThemePicker />

      <SectionTitle>Text</SectionTitle>
      <Card>
        <Row
          title="Font"
          value={FONTS[settings.font].family}
          {...getLinkProps(() => onOpenPage('font'))}
        />
        <SliderRow name="size" />
        <SliderRow name="lineSpacing" />
        <SliderRow name="columnWidth" />
        <Row title="Colours" {...getLinkProps(() => onOpenPage('colors'))}>
          <View style={styles.dots}>
            {Object.keys(COLOR_ELEMENTS).map(element => (
              <View
                key={element}
                style={[
                  styles.dot,
                  {backgroundColor: settings.getElementColor(element)},
                ]}
              />
            ))}
          </View>
        </Row>
      </Card>

      <SectionTitle>Library</SectionTitle>
      <Card>
        <Row
          title="Folder"
          value={library.name}
          {...getLinkProps(() => library.chooseLibrary())}
        />
        <Row
          title="Reading speed"
          value={`${settings.wpm} words a minute`}
          {...getLinkProps(() => settings.promptForNumber('wpm'))}
        />
      </Card>

      <SectionTitle>Deckle</SectionTitle>
      <Card>
        <Row
          title="Keyboard Shortcuts"
          {...getLinkProps(() => onOpenPage('shortcuts'))}
        />
        <Row title="About" {...getLinkProps(() => onOpenPage('about'))} />
      </Card>
    </PageContent>
  );
}

const styles = StyleSheet.create({
  dots: {flexDirection: 'row', gap: 4},
  dot: {width: 14, height: 14, borderRadius: 7},
});

export default observer(MainPage);

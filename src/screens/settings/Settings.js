import {useIsFocused} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useBackButton} from '../../components/base/back_button_handler';
import ModalScreen from '../../components/base/modal_screen';
import BackButton from '../../components/header/back_button';
import CloseButton from '../../components/header/close_button';
import AboutPage from '../../components/settings/about_page';
import ColorsPage from '../../components/settings/colors_page';
import FontPage from '../../components/settings/font_page';
import LicensesPage from '../../components/settings/licenses_page';
import MainPage from '../../components/settings/main_page';
import ShortcutsPage from '../../components/settings/shortcuts_page';

const PAGES = {
  main: {title: 'Settings', Page: MainPage, parentId: null},
  font: {title: 'Font', Page: FontPage, parentId: 'main'},
  colors: {title: 'Colours', Page: ColorsPage, parentId: 'main'},
  shortcuts: {title: 'Shortcuts', Page: ShortcutsPage, parentId: 'main'},
  about: {title: 'About', Page: AboutPage, parentId: 'main'},
  licenses: {title: 'Licences', Page: LicensesPage, parentId: 'about'},
};

export default function SettingsScreen() {
  const [pageId, setPageId] = useState('main');
  const {title, Page, parentId} = PAGES[pageId];
  const showParentPage = useCallback(() => setPageId(parentId), [parentId]);
  useBackButton(useIsFocused() && parentId !== null, showParentPage);

  return (
    <ModalScreen
      title={title}
      leading={parentId && <BackButton onPress={showParentPage} />}
      trailing={<CloseButton label="Done" isPrimary />}>
      <Page onOpenPage={setPageId} />
    </ModalScreen>
  );
}

import {observer} from 'mobx-react';
import {FONTS} from '../../theme/fonts';
import Card from '../base/card';
import Row from '../base/row';
import SectionTitle from '../base/section_title';
import {useStore} from '../base/store_context';
import PageContent from './page_content';
import TextSample from './text_sample';

function FontPage() {
  const {settings} = useStore();
  return (
    <PageContent sample={<TextSample />}>
      <SectionTitle>Text font</SectionTitle>
      <Card>
        {Object.entries(FONTS).map(([font, {family, nativeRegular}]) => (
          <Row
            key={font}
            role="radio"
            aria-checked={font === settings.font}
            title={family}
            titleStyle={{fontFamily: nativeRegular}}
            trailingIcon={font === settings.font ? 'check' : undefined}
            onPress={() => settings.updateSettings({font})}
          />
        ))}
      </Card>
    </PageContent>
  );
}

export default observer(FontPage);

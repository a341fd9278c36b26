import {StyleSheet, View} from 'react-native';
import manifest from '../../../package.json';
import AppIcon from '../base/app_icon';
import Card from '../base/card';
import Label from '../base/label';
import Row from '../base/row';
import SectionTitle from '../base/section_title';
import PageContent from './page_content';

export default function AboutPage({onOpenPage}) {
  return (
    <PageContent>
      <View style={styles.identity}>
        <AppIcon size={84} />
        <Label role="heading" variant="headline" style={styles.name}>
          Deckle
        </Label>
        <Label variant="body" color="secondaryText">
          Version {manifest.version}
        </Label>
      </View>
      <SectionTitle>Privacy</SectionTitle>
      <Card>
        <Label variant="body" style={styles.privacyText}>
          No account, no ads, no tracking. Deckle collects no data and makes no
          network calls. Your sheets and pictures stay in your folder; versions,
          goals and settings stay on this device.
        </Label>
      </Card>
      <SectionTitle>Made with</SectionTitle>
      <Card>
        <Row
          title="Licences"
          trailingIcon="chevron-right"
          onPress={() => onOpenPage('licenses')}
        />
      </Card>
    </PageContent>
  );
}

const styles = StyleSheet.create({
  identity: {alignItems: 'center', paddingTop: 24, paddingBottom: 8},
  name: {marginTop: 12},
  privacyText: {padding: 14},
});

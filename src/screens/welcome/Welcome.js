import {observer} from 'mobx-react';
import {ScrollView, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import AppIcon from '../../components/base/app_icon';
import Banner from '../../components/base/banner';
import Button from '../../components/base/button';
import Icon from '../../components/base/icon';
import Label from '../../components/base/label';
import {useStore} from '../../components/base/store_context';
import {createStylesHook} from '../../components/base/theme_context';
import {LIBRARY_PROBLEMS} from '../../stores/Library';
import {FONTS} from '../../theme/fonts';

const FEATURES = [
  {
    icon: 'folder',
    title: 'A folder is your library',
    description: 'Its Markdown files are sheets. Its subfolders are groups.',
  },
  {
    icon: 'cloud',
    title: 'On all your devices',
    description: 'Pick a synced cloud folder and your sheets follow you.',
  },
  {
    icon: 'shield-check',
    title: 'Private',
    description: 'No account, no ads, no tracking.',
  },
];

function WelcomeScreen() {
  const styles = useStyles();
  const {library, layout} = useStore();
  const canRetry = library.problem === 'noAccess' && library.location !== null;
  return (
    <SafeAreaView style={styles.screen}>
      <View style={[styles.column, layout.isTablet && styles.tabletColumn]}>
        <ScrollView contentContainerStyle={styles.content}>
          {library.problem === null ? (
            <AppIcon size={92} />
          ) : (
            <Banner
              {...LIBRARY_PROBLEMS[library.problem]}
              actions={
                canRetry
                  ? [{label: 'Try Again', onPress: library.reopenLibrary}]
                  : []
              }
            />
          )}
          <Label
            role="heading"
            maxFontSizeMultiplier={1.4}
            style={styles.headline}>
            {'Your words,\nin your own files.'}
          </Label>
          {FEATURES.map(({icon, title, description}) => (
            <View key={title} style={styles.feature}>
              <Icon name={icon} size={26} />
              <View style={styles.featureText}>
                <Label variant="rowTitle">{title}</Label>
                <Label variant="body" color="secondaryText">
                  {description}
                </Label>
              </View>
            </View>
          ))}
        </ScrollView>
        <Button
          label="Choose a Folder"
          isBusy={library.isOpening}
          onPress={() => library.chooseLibrary()}
          style={styles.button}
        />
      </View>
    </SafeAreaView>
  );
}

const useStyles = createStylesHook(colors => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.canvas,
  },
  column: {flex: 1, width: '100%', maxWidth: 440},
  tabletColumn: {maxHeight: 700},
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 24,
    padding: 32,
    paddingBottom: 48,
  },
  headline: {
    marginTop: 4,
    marginBottom: 4,
    fontFamily: FONTS.literata.nativeBold,
    fontSize: 35,
    lineHeight: 43,
    letterSpacing: -0.6,
  },
  feature: {flexDirection: 'row', gap: 16},
  featureText: {flex: 1, gap: 2},
  button: {marginHorizontal: 20, marginTop: 8, marginBottom: 20},
}));

export default observer(WelcomeScreen);

import {observer} from 'mobx-react';
import {ScrollView, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import AppIcon from '../../components/base/app_icon';
import Banner from '../../components/base/banner';
import Button from '../../components/base/button';
import Icon from '../../components/base/icon';
import Label from '../../components/base/label';
import {useIsWindowShort} from '../../components/base/short_window';
import {useStore} from '../../components/base/store_context';
import {createStylesHook} from '../../components/base/theme_context';
import {LIBRARY_PROBLEMS} from '../../stores/Library';
import {FONTS} from '../../theme/fonts';

// The headline's second line needs this width at its full size.
const MIN_REGULAR_WIDTH = 370;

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
  const hasTwoColumns = useIsWindowShort();
  const isCompact = hasTwoColumns || layout.windowWidth < MIN_REGULAR_WIDTH;
  const canRetry = library.problem === 'noAccess' && library.location !== null;
  const sectionStyle = {
    gap: isCompact ? 16 : 24,
    flex: hasTwoColumns ? 1 : undefined,
  };
  return (
    <SafeAreaView style={styles.screen}>
      <View
        style={[
          styles.column,
          layout.isTablet && styles.tabletColumn,
          hasTwoColumns && styles.wideColumn,
        ]}>
        <ScrollView
          contentContainerStyle={[
            styles.content,
            isCompact && styles.compactContent,
            hasTwoColumns && styles.twoColumns,
          ]}>
          <View style={sectionStyle}>
            {library.problem === null ? (
              <AppIcon size={isCompact ? 64 : 92} />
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
              style={[styles.headline, isCompact && styles.compactHeadline]}>
              {'Your words,\nin your own files.'}
            </Label>
          </View>
          <View style={sectionStyle}>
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
          </View>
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
  wideColumn: {maxWidth: 720},
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 24,
    padding: 32,
    paddingBottom: 48,
  },
  compactContent: {gap: 16, paddingTop: 16, paddingBottom: 16},
  twoColumns: {flexDirection: 'row', alignItems: 'center'},
  headline: {
    marginTop: 4,
    marginBottom: 4,
    fontFamily: FONTS.literata.nativeBold,
    fontSize: 35,
    lineHeight: 43,
    letterSpacing: -0.6,
  },
  compactHeadline: {fontSize: 28, lineHeight: 35},
  feature: {flexDirection: 'row', gap: 16},
  featureText: {flex: 1, gap: 2},
  button: {marginHorizontal: 20, marginTop: 8, marginBottom: 20},
}));

export default observer(WelcomeScreen);

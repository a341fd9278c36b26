import {FlashList} from '@shopify/flash-list';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import licenses from '../../../generated/licenses';
import {SCREEN_MARGIN} from '../../theme/metrics';
import CardSegment from '../base/card_segment';
import HomeBarSpacer from '../base/home_bar_spacer';
import Label from '../base/label';
import Row from '../base/row';

export default function LicensesPage() {
  const [expandedName, setExpandedName] = useState(null);

  function renderEntry({item: {name, license, text}, index}) {
    const isExpanded = name === expandedName;
    return (
      <CardSegment isFirst={index === 0} isLast={index === licenses.length - 1}>
        <Row
          title={name}
          subtitle={license}
          aria-expanded={isExpanded}
          trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
          onPress={() => setExpandedName(isExpanded ? null : name)}
        />
        {isExpanded && (
          <Label variant="caption" color="secondaryText" style={styles.text}>
            {text.trim() || `Used under the ${license} licence.`}
          </Label>
        )}
      </CardSegment>
    );
  }

  return (
    <FlashList
      data={licenses}
      extraData={expandedName}
      keyExtractor={entry => entry.name}
      renderItem={renderEntry}
      contentContainerStyle={styles.content}
      ListFooterComponent={HomeBarSpacer}
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: SCREEN_MARGIN, paddingVertical: 4},
  text: {padding: 14, paddingTop: 0},
});

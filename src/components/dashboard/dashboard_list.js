import {FlashList} from '@shopify/flash-list';
import {observer} from 'mobx-react';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {SCREEN_MARGIN} from '../../theme/metrics';
import CardSegment from '../base/card_segment';
import HomeBarSpacer from '../base/home_bar_spacer';
import SectionTitle from '../base/section_title';
import {useStore} from '../base/store_context';
import CountsCard from './counts_card';
import {listDashboardItems} from './dashboard_items';
import {
  ActionRow,
  BacklinkRow,
  HeadingRow,
  LinkRow,
  NoteRow,
  TagChips,
} from './dashboard_rows';
import GoalCard from './goal_card';

const ROW_COMPONENTS = {
  action: ActionRow,
  backlink: BacklinkRow,
  heading: HeadingRow,
  link: LinkRow,
  note: NoteRow,
};

function renderItem({item: {key, type, isFirst, isLast, ...rowProps}}) {
  if (type === 'title') {
    return <SectionTitle>{rowProps.title}</SectionTitle>;
  }
  if (type === 'tags') {
    return <TagChips {...rowProps} />;
  }
  const RowComponent = ROW_COMPONENTS[type];
  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <RowComponent {...rowProps} />
    </CardSegment>
  );
}

function DashboardList() {
  const {dashboard} = useStore();
  const {analysis, tab} = dashboard;
  const [expandedNouns, setExpandedNouns] = useState([]);
  const onExpand = noun => setExpandedNouns([...expandedNouns, noun]);
  return (
    <FlashList
      data={listDashboardItems(dashboard, {expandedNouns, onExpand})}
      renderItem={renderItem}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      maintainVisibleContentPosition={{disabled: true}}
      contentContainerStyle={styles.content}
      ListFooterComponent={HomeBarSpacer}
      ListHeaderComponent={
        <>
          <GoalCard path={tab.path} counts={analysis} />
          <CountsCard analysis={analysis} />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: SCREEN_MARGIN, paddingBottom: 24},
});

export default observer(DashboardList);

import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {formatCount, formatDay, formatTime} from '../../utils/formatting';
import {describeGoal, getGoalProgress} from '../../utils/goals';
import {formatMegabytes, MAX_SHEET_SIZE} from '../../utils/limits';
import Icon from '../base/icon';
import Label from '../base/label';
import Menu from '../base/menu';
import {useStore} from '../base/store_context';
import GoalBadge from '../goals/goal_badge';
import {getMenuTargetProps, getSheetMenu} from '../library/item_menus';
import CardCaption from './card_caption';
import ListCard, {CARD_GAP} from './list_card';
import SwipeActions from './swipe_actions';
import {getAlignmentStyle, isCounterDirectional} from './text_alignment';

const CONFLICT_NOTICE = {
  icon: 'git-compare-arrows',
  color: 'danger',
  text: 'A conflicting copy from sync. Tap to compare.',
};

function getStatusNotice({status, size}) {
  switch (status) {
    case 'notDownloaded':
      return {icon: 'cloud-download', text: 'Not downloaded. Tap to download.'};
    case 'tooLarge':
      return {
        icon: 'file-exclamation-point',
        text: `Too large to open: ${formatMegabytes(
          size,
        )}. The limit is ${formatMegabytes(MAX_SHEET_SIZE)}.`,
      };
    case 'invalidText':
      return {
        icon: 'lock',
        text: "Read-only: this file isn't plain UTF-8 text.",
      };
    case 'unreadable':
      return {icon: 'circle-alert', text: "Couldn't read. Tap to try again."};
    default:
      return null;
  }
}

function getSummary({excerpt, contentHash, wordCount}) {
  if (contentHash === null) {
    return 'Reading…';
  }
  return wordCount === 0 ? 'No text yet' : excerpt;
}

function listDetails(sheet, {dateField, todayStart}) {
  const time = sheet[dateField ?? 'modifiedAt'];
  const isToday = time >= todayStart && time <= Date.now();
  const date = isToday ? formatTime(time) : formatDay(time);
  return sheet.contentHash === null
    ? [date]
    : [date, formatCount(sheet.wordCount, 'word')];
}

// {progress, label} of a catalog sheet's goal, or null.
function getGoalSummary(goal, sheet) {
  if (goal === null) {
    return null;
  }
  const progress = getGoalProgress(goal, sheet);
  const {statusLabel, amountLabel} = describeGoal(goal, progress);
  return {progress, label: `${statusLabel}: ${amountLabel}`};
}

function SheetCell({sheet}) {
  const store = useStore();
  const {browser, conflicts, goals, organizer, tabs} = store;
  const {path} = sheet;
  const isConflictCopy = conflicts.getOriginalPath(path) !== null;
  const isPinned = browser.isPinned(path);
  const isHighlighted = browser.highlightedPath === path;
  const notice = isConflictCopy ? CONFLICT_NOTICE : getStatusNotice(sheet);
  const summary = notice?.text ?? getSummary(sheet);
  const details = listDetails(sheet, browser);
  const goalSummary = notice
    ? null
    : getGoalSummary(goals.getGoal(path), sheet);
  // A screen reader reads a button as one element, so the hint includes the goal.
  const hint = [goalSummary?.label, summary, ...details]
    .filter(Boolean)
    .join(', ');
  const menuSections = getSheetMenu(store, path);

  function openSheet() {
    return isConflictCopy
      ? conflicts.openConflictCopy(path)
      : tabs.openSheet(path);
  }

  function renderCard(isSwiped) {
    return (
      <Menu sections={menuSections} opensOnLongPress>
        <ListCard
          aria-label={sheet.name}
          accessibilityHint={hint}
          isSelected={isHighlighted}
          onPress={isSwiped ? undefined : openSheet}
          accessory={
            notice ? (
              <Icon
                name={notice.icon}
                color={notice.color ?? 'secondaryText'}
              />
            ) : (
              goalSummary && (
                <GoalBadge progress={goalSummary.progress} size={26} />
              )
            )
          }
          {...getMenuTargetProps(menuSections)}>
          <View
            style={[
              styles.titleRow,
              isCounterDirectional(sheet.name) && styles.reversedRow,
            ]}>
            <Label
              variant="rowTitle"
              numberOfLines={2}
              style={[styles.title, getAlignmentStyle(sheet.name)]}>
              {sheet.name}
            </Label>
            {isPinned && (
              <View>
                <Icon name="pin" size={14} />
              </View>
            )}
          </View>
          {summary !== '' && (
            <Label
              variant="excerpt"
              color={notice?.color ?? 'secondaryText'}
              numberOfLines={2}
              style={getAlignmentStyle(summary)}>
              {summary}
            </Label>
          )}
          <CardCaption details={details} tags={sheet.tags} />
        </ListCard>
      </Menu>
    );
  }

  return (
    <View style={styles.cell}>
      <SwipeActions
        itemKey={path}
        leading={{
          icon: isPinned ? 'pin-off' : 'pin',
          label: isPinned ? 'Unpin' : 'Pin',
          onPress: () => browser.togglePin(path),
        }}
        trailing={{
          icon: 'trash-2',
          label: 'Delete',
          onPress: () => organizer.confirmDelete(path),
        }}
        renderContent={renderCard}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {paddingBottom: CARD_GAP},
  titleRow: {flexDirection: 'row', alignItems: 'center', gap: 6},
  reversedRow: {flexDirection: 'row-reverse'},
  title: {flexShrink: 1},
});

export default observer(SheetCell);

import {observer} from 'mobx-react';
import Button from '../base/button';
import EmptyState from '../base/empty_state';
import LoadingState from '../base/loading_state';
import {useStore} from '../base/store_context';

// What the Library shows in place of a list without sheets.
function EmptyCollection() {
  const {browser, catalog, library, organizer} = useStore();
  const {kind} = browser.collection;

  if (kind === 'pinned') {
    return (
      <EmptyState
        icon="pin"
        title="No pinned sheets"
        message="Pinned sheets stay at the top of the list. Swipe one to the right, or choose Pin from its menu."
      />
    );
  }
  if (!catalog.hasListed && catalog.scanStatus === 'failed') {
    return (
      <EmptyState
        icon="triangle-alert"
        title="Couldn't read this folder"
        message={`Check that ${library.name} is available on this device.`}>
        <Button label="Try Again" onPress={() => browser.refreshLibrary()} />
      </EmptyState>
    );
  }
  if (!catalog.hasListed) {
    return <LoadingState message="Looking for sheets…" />;
  }
  const directoryName = kind === 'group' ? browser.title : library.name;
  return (
    <EmptyState
      icon="feather"
      title="No sheets yet"
      message={`Each sheet is a plain Markdown file in your ${directoryName} folder.`}>
      <Button
        label="New sheet"
        icon="square-pen"
        onPress={() => organizer.promptForNewSheet(browser.currentGroupPath)}
      />
    </EmptyState>
  );
}

export default observer(EmptyCollection);

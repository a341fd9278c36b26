import {Platform} from 'react-native';
import {
  HOST_COMMANDS,
  PAGE_COMMANDS,
} from '../../editor/protocol/command_table';
import Card from '../base/card';
import Row from '../base/row';
import SectionTitle from '../base/section_title';
import PageContent from './page_content';

const MODIFIER_LABELS =
  Platform.OS === 'ios'
    ? {Mod: '⌘', Alt: '⌥', Shift: '⇧'}
    : {Mod: 'Ctrl+', Alt: 'Alt+', Shift: 'Shift+'};

function formatShortcut(shortcut) {
  return shortcut
    .split('-')
    .map(key => MODIFIER_LABELS[key] ?? key.toUpperCase())
    .join('');
}

function ShortcutCard({commands}) {
  return (
    <Card>
      {Object.values(commands)
        .filter(command => command.shortcut)
        .map(({label, shortcut}) => (
          <Row
            key={label}
            accessible
            title={label}
            value={formatShortcut(shortcut)}
          />
        ))}
    </Card>
  );
}

export default function ShortcutsPage() {
  return (
    <PageContent>
      <SectionTitle>While writing, with a hardware keyboard</SectionTitle>
      <ShortcutCard commands={HOST_COMMANDS} />
      <SectionTitle>Formatting</SectionTitle>
      <ShortcutCard commands={PAGE_COMMANDS} />
    </PageContent>
  );
}

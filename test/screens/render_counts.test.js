import {screen} from '@testing-library/react-native';
import {
  advanceTime,
  performAction,
  PHONE_WINDOW,
  WIDE_TABLET_WINDOW,
} from '../support/interactions';
import {renderApp} from '../support/render_app';

const FILES = {'Plan.md': 'One two', 'Ideas.md': '#seed', 'Novel/Tides.md': ''};
const AUTOSAVE_DELAY_MS = 1000;

function getComponentName({type}) {
  return type.displayName ?? type.name ?? type.type?.name ?? type.render?.name;
}

// A component that renders gives its children new props. Resolves to the names of
// the outermost components that did so during `runSteps`.
async function listRenderedComponents(runSteps) {
  const listNodes = () => screen.UNSAFE_root.findAll(() => true);
  const oldProps = new Map(listNodes().map(node => [node, node.props]));
  await runSteps();
  const renderingNodes = screen.UNSAFE_root.findAll(
    node => oldProps.get(node) !== node.props,
    {deep: false},
  ).map(node => node.parent);
  return [...new Set(renderingNodes)].map(getComponentName);
}

describe.each([
  ['a phone', PHONE_WINDOW],
  ['a tablet that shows the list', WIDE_TABLET_WINDOW],
])('on %s', (_name, windowSize) => {
  async function openPlan() {
    const app = await renderApp({files: FILES, windowSize});
    await app.openSheet('Plan');
    await advanceTime(AUTOSAVE_DELAY_MS);
    return app;
  }

  it('renders only the save status for the first keystroke', async () => {
    const app = await openPlan();

    const names = await listRenderedComponents(() => app.typeText('!'));

    expect(names).toEqual(['SheetStatus']);
  });

  it('renders nothing for a further keystroke', async () => {
    const app = await openPlan();
    await app.typeText('!');

    const names = await listRenderedComponents(() => app.typeText('?'));

    expect(names).toEqual([]);
  });

  it('renders nothing when the cursor moves', async () => {
    const app = await openPlan();

    const names = await listRenderedComponents(() =>
      performAction(() =>
        app.editorPage.sendDocumentMessage('editorStateChanged', {
          cursorOffset: 3,
          selectionEnd: 3,
          scrollAnchor: 0,
          foldedHeadingOffsets: [],
        }),
      ),
    );

    expect(names).toEqual([]);
  });
});

it('does not render the tree of groups and tags after an autosave', async () => {
  const app = await renderApp({files: FILES, windowSize: WIDE_TABLET_WINDOW});
  await app.openSheet('Plan');
  await app.typeText(' three');

  const names = await listRenderedComponents(() =>
    advanceTime(AUTOSAVE_DELAY_MS),
  );

  expect(names).toContain('SheetStatus');
  expect(names).not.toContain('CollectionList');
});

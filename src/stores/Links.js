import {reaction, when} from 'mobx';
import {flow, getEnv} from 'mobx-state-tree';
import {
  findLinkRange,
  getNewSheetLocation,
  listSheetCompletions,
  listTagCompletions,
} from '../files/link_targets';
import {analyzeSheetInSlices} from '../markdown/analysis';
import {findHeading} from '../markdown/headings';
import {isExternalUrlAllowed, isSheetLink} from '../markdown/link_resolution';
import {formatGroupPath} from '../utils/formatting';
import {confirmAction} from './confirmation';
import LibraryScoped from './models/LibraryScoped';

const Links = LibraryScoped.named('Links')
  // Each step is {origin, scrollAnchor, destination}: two sessions, whose paths follow
  // a rename, and the origin's reading position.
  .volatile(() => ({history: []}))
  .views(self => ({
    get canGoBack() {
      const step = self.history.at(-1);
      const {catalog, tabs} = self.root;
      return (
        step !== undefined &&
        step.destination === tabs.activeTab?.session &&
        catalog.getSheet(step.origin.path) !== undefined
      );
    },

    // Whether each link has a target. A link is not dashed on the evidence of
    // an unfinished listing.
    resolveLinks(tab, links) {
      const {linkResolver, hasListed} = self.root.catalog;
      return links.map(
        link =>
          !hasListed ||
          !isSheetLink(link) ||
          linkResolver.resolveLink(link, tab.path) !== null,
      );
    },

    suggestCompletions(tab, {kind, query}) {
      const {catalog, library} = self.root;
      return kind === 'tag'
        ? listTagCompletions(catalog.tags, query)
        : listSheetCompletions(catalog, {
            query,
            fromPath: tab.path,
            libraryName: library.name,
          });
    },
  }))
  .actions(self => {
    const {root} = self;
    const {systemLinks, toasts} = getEnv(self);

    function* openExternalUrl(url) {
      if (!isExternalUrlAllowed(url)) {
        toasts.showToast(
          'Deckle opens only links to sheets, web pages, email and phone numbers',
        );
        return;
      }
      yield systemLinks.openUrl(url);
    }

    function* revealHeading(tab, headingText) {
      const {headings} = yield analyzeSheetInSlices(
        tab.session.buffer.getText(),
      );
      const heading = findHeading(headings, headingText);
      if (heading === null) {
        toasts.showToast(`“${tab.name}” has no heading “${headingText}”`);
      } else if (root.editor.shownTab === tab) {
        root.editor.revealRange({from: heading.offset, alignment: 'start'});
      }
    }

    // Resolves as tabs.openSheet does.
    function* openTarget(tab, {path, heading = null, shouldFocus}) {
      const {scrollAnchor} = tab.editorState;
      const earlierSteps = self.canGoBack ? self.history : [];
      const openedTab = yield root.tabs.openSheet(path, {shouldFocus});
      const destination = root.tabs.findTab(path)?.session;
      // `^id` is another app's anchor of a block.
      const hasHeading = heading !== null && !heading.startsWith('^');
      if (openedTab !== tab || hasHeading) {
        self.history = [
          ...earlierSteps,
          {origin: tab.session, scrollAnchor, destination},
        ];
      }
      if (openedTab !== null && hasHeading) {
        yield* revealHeading(openedTab, heading);
      }
      return openedTab;
    }

    function* openLinkingSheet(tab, path) {
      const openedTab = yield* openTarget(tab, {path});
      const text = openedTab?.session.buffer.getText() ?? '';
      const range = findLinkRange(root.catalog.linkResolver, {
        text,
        fromPath: path,
        toPath: tab.path,
      });
      if (range !== null) {
        root.editor.revealRange(range);
      }
    }

    function confirmCreation({name, groupPath}) {
      const groupName = formatGroupPath(groupPath, root.library.name);
      return confirmAction(root, {
        title: `“${name}” doesn't exist yet`,
        message: `You can create it in ${groupName}.`,
        label: 'Create sheet',
      });
    }

    function* createTarget(tab, link, {isConfirmed}) {
      const location = getNewSheetLocation(link, tab.path, root.catalog.groups);
      if (location === null) {
        toasts.showToast('This link points outside your library');
        return;
      }
      if (!isConfirmed && !(yield confirmCreation(location))) {
        return;
      }
      const {path, problem} = yield root.organizer.createSheetAt(location);
      if (problem === undefined) {
        yield* openTarget(tab, {path, shouldFocus: true});
        return;
      }
      root.showNotice({
        title: `Couldn't create “${location.name}”`,
        message: `${problem}. Change the link and try again.`,
      });
    }

    function createLinkAction(runSteps) {
      return flow(function* (...stepArguments) {
        try {
          yield* runSteps(...stepArguments);
        } catch (error) {
          root.reportError(error, "Couldn't open this link");
        }
      });
    }

    function* followSheetLink(tab, link) {
      const {catalog} = root;
      const resolveTarget = () =>
        catalog.linkResolver.resolveLink(link, tab.path);
      if (resolveTarget() === null && !catalog.hasListed) {
        yield when(() => catalog.scanStatus !== 'listing');
      }
      const target = resolveTarget();
      yield* target === null
        ? createTarget(tab, link, {isConfirmed: false})
        : openTarget(tab, target);
    }

    return {
      openScope() {
        const {catalog, editor, layout} = root;
        [
          reaction(
            () => [catalog.sheetPaths, catalog.hasListed],
            () => editor.sendMessage('invalidateLinks'),
          ),
          reaction(() => layout.isEditorVisible, self.clearHistory),
          self.clearHistory,
        ].forEach(self.addScopeDisposer);
      },

      clearHistory() {
        self.history = [];
      },

      followLink: createLinkAction((tab, link) =>
        isSheetLink(link)
          ? followSheetLink(tab, link)
          : openExternalUrl(link.url),
      ),

      // Opens the sheet at `path` at its first link to the tab's sheet.
      followBacklink: createLinkAction(openLinkingSheet),

      createLinkTarget: createLinkAction((tab, link) =>
        createTarget(tab, link, {isConfirmed: true}),
      ),

      goBack: createLinkAction(function* () {
        const {origin, scrollAnchor, destination} = self.history.at(-1);
        self.history = self.history.slice(0, -1);
        // Another sheet has kept its own position.
        const range =
          origin === destination
            ? {from: scrollAnchor, alignment: 'start'}
            : undefined;
        yield root.tabs.openSheet(origin.path, {range});
      }),
    };
  });

export default Links;

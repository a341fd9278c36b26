import {comparer, reaction} from 'mobx';
import {flow} from 'mobx-state-tree';
import {analyzeSheetInSlices} from '../markdown/analysis';
import {getLinkTarget} from '../markdown/link_resolution';
import {getComparisonKey, getSheetName} from '../utils/paths';
import LibraryScoped from './models/LibraryScoped';

// About one screen of text. A cursor further from the top of the viewport has
// been scrolled away from.
const VISIBLE_TEXT_LENGTH = 3000;

function getCurrentOffset({selectionEnd, scrollAnchor}) {
  const distance = selectionEnd - scrollAnchor;
  return distance >= 0 && distance <= VISIBLE_TEXT_LENGTH
    ? selectionEnd
    : scrollAnchor;
}

// Facts about the active tab's text, saved or not, while the Dashboard is open.
const Dashboard = LibraryScoped.named('Dashboard')
  .props({hasBacklinkError: false})
  // Each is null until known; selectionAnalysis also while nothing is selected.
  .volatile(() => ({analysis: null, selectionAnalysis: null, backlinks: null}))
  .views(self => ({
    get tab() {
      return self.root.tabs.activeTab;
    },

    get readingMinutes() {
      return Math.ceil(self.analysis.wordCount / self.root.settings.wpm);
    },

    // -1 above the first heading.
    get currentHeadingIndex() {
      const offset = getCurrentOffset(self.tab.editorState);
      const headings = self.analysis.headings;
      return headings.filter(heading => heading.offset <= offset).length - 1;
    },

    // One {link, name, path} for each other sheet; `path` is null if unresolved.
    get outgoingLinks() {
      const {linkResolver} = self.root.catalog;
      const linksByKey = new Map();
      for (const link of self.analysis.links) {
        const path =
          linkResolver.resolveLink(link, self.tab.path)?.path ?? null;
        const targetName = path ?? getLinkTarget(link).name;
        const key = getComparisonKey(targetName);
        if (path !== self.tab.path && !linksByKey.has(key)) {
          linksByKey.set(key, {link, name: getSheetName(targetName), path});
        }
      }
      return [...linksByKey.values()];
    },
  }))
  .actions(self => {
    const {root} = self;
    const latestRequests = {};

    function analyzeText(field, text) {
      self
        .loadField(field, text === null ? null : analyzeSheetInSlices(text))
        .catch(root.reportError);
    }

    const getText = () => self.tab?.session.buffer?.getText() ?? null;
    const getRevision = () => self.tab?.session.buffer?.revision;

    function getSelectedText() {
      const {cursorOffset = 0, selectionEnd = 0} = self.tab?.editorState ?? {};
      return getText()?.substring(cursorOffset, selectionEnd) || null;
    }

    const closeDashboard = () => root.navigation.closeScreen('Dashboard');

    return {
      // Drops the result if a later call for `field` has been made meanwhile.
      loadField: flow(function* (field, request) {
        latestRequests[field] = request;
        const value = yield Promise.resolve(request);
        if (latestRequests[field] === request) {
          self[field] = value;
        }
      }),

      // Keeps the fields current until the returned function is called.
      startTracking() {
        const options = {equals: comparer.shallow, fireImmediately: true};
        const disposers = [
          reaction(
            () => [self.tab, getRevision()],
            () => analyzeText('analysis', getText()),
            options,
          ),
          reaction(
            () => [getSelectedText(), getRevision()],
            ([text]) => analyzeText('selectionAnalysis', text),
            options,
          ),
          reaction(
            () => [self.tab?.path, root.catalog.sheets],
            () => self.loadBacklinks(),
            options,
          ),
          self.clearFields,
        ];
        return () => disposers.forEach(disposer => disposer());
      },

      clearFields() {
        for (const field of Object.keys(latestRequests)) {
          latestRequests[field] = null;
          self[field] = null;
        }
      },

      loadBacklinks: flow(function* () {
        const request = self.tab && root.catalog.listBacklinks(self.tab.path);
        try {
          yield self.loadField('backlinks', request);
          self.hasBacklinkError = false;
        } catch (error) {
          root.reportError(error);
          self.hasBacklinkError = true;
        }
      }),

      revealHeading({offset}) {
        closeDashboard();
        root.editor.revealRange({from: offset, alignment: 'start'});
      },

      showTag(tagName) {
        closeDashboard();
        root.browser.showTag(tagName);
      },

      openLink({link, path}) {
        closeDashboard();
        return path === null
          ? root.links.createLinkTarget(self.tab, link)
          : root.links.followLink(self.tab, link);
      },

      openBacklink({fromPath}) {
        closeDashboard();
        return root.links.followBacklink(self.tab, fromPath);
      },
    };
  });

export default Dashboard;

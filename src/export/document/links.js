import {DomUtils} from 'htmlparser2';
import {isExternalUrlAllowed} from '../../markdown/link_resolution';
import {decodeUrlPart} from '../../markdown/urls';
import {getComparisonKey} from '../../utils/paths';
import {normalizeUrl} from './render_sheet';

// Equal for a heading and for any usual slug of it.
function getFragmentKey(text) {
  return getComparisonKey(text).replace(/[^\p{L}\p{N}]/gu, '');
}

// Keeps external links with an allowed scheme and links to one of `headings`,
// which have ids. Any other link would be dead or unsafe outside the library,
// and keeps only its text.
export function resolveLinks(links, headings) {
  const headingIds = new Map(
    headings
      .map(heading => [
        getFragmentKey(DomUtils.textContent(heading)),
        heading.attribs.id,
      ])
      .reverse(),
  );

  function resolveUrl(url) {
    if (url.startsWith('#')) {
      const headingId = headingIds.get(getFragmentKey(decodeUrlPart(url)));
      return headingId ? `#${headingId}` : null;
    }
    return isExternalUrlAllowed(url) ? normalizeUrl(url) : null;
  }

  for (const link of links) {
    const url = resolveUrl((link.attribs.href ?? '').trim());
    if (url) {
      link.attribs.href = url;
    } else {
      link.name = 'span';
      link.attribs = {};
    }
  }
}

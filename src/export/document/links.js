import {DomUtils} from 'htmlparser2';
import {createHeadingFinder} from '../../markdown/headings';
import {isExternalUrlAllowed} from '../../markdown/link_resolution';
import {decodeUrlPart} from '../../markdown/urls';
import {getCitation} from './footnotes';
import {normalizeUrl} from './render_sheet';

function getHeadingText(heading) {
  return DomUtils.textContent(
    heading.children.filter(child => !getCitation(child)),
  );
}

// Keeps external links with an allowed scheme and links to one of `headings`,
// which have ids. Any other link would be dead or unsafe outside the library,
// and keeps only its text.
export function resolveLinks(links, headings) {
  const findHeading = createHeadingFinder(
    headings.map(heading => ({
      id: heading.attribs.id,
      text: getHeadingText(heading),
    })),
  );

  function resolveUrl(url) {
    if (url.startsWith('#')) {
      const heading = findHeading(decodeUrlPart(url.slice(1)));
      return heading ? `#${heading.id}` : null;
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

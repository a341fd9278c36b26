import {launchChromium} from '../../support/chromium';
import {openEditorPage} from '../../support/editor_page';

// Nothing listens on this loopback port, should the policy let a request out.
const REMOTE_URL = 'http://127.0.0.1:1/resource';

let browser;

beforeAll(async () => {
  browser = await launchChromium();
});
afterAll(() => browser.close());

// Runs in the page. Resolves to the directive that blocks the element's source.
function addRemoteElement({tagName, url}) {
  return new Promise(resolve => {
    document.addEventListener('securitypolicyviolation', event =>
      resolve(event.effectiveDirective),
    );
    document.body.append(
      Object.assign(document.createElement(tagName), {src: url}),
    );
  });
}

it.each([
  ['img', 'img-src'],
  ['script', 'script-src-elem'],
  ['video', 'media-src'],
])(
  'blocks a remote <%s> in the editor page',
  async (tagName, expectedDirective) => {
    const {page} = await openEditorPage(browser, {text: ''});

    const directive = await page.evaluate(addRemoteElement, {
      tagName,
      url: REMOTE_URL,
    });

    expect(directive).toBe(expectedDirective);
  },
);

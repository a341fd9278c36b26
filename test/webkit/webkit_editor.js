import http from 'node:http';
import {Builder} from 'selenium-webdriver';
import {findFreePort} from 'selenium-webdriver/net/portprober';
import {DriverService} from 'selenium-webdriver/remote';
import {EDITOR_PAGE_HTML} from '../../src/editor/page_html';
import {
  createRecordingHost,
  DEFAULT_APPEARANCE,
  waitUntil,
} from '../support/editor_host';
import {formatMarkedText, parseMarkedText} from '../support/marked_text';

const ELEMENT_TIMEOUT_MS = 10000;

// WebDriver has no channel from the page, so its messages queue until the next
// exchange. The script precedes the page's content security policy.
const BRIDGE_SCRIPT = `<script>
  window.queuedMessages = [];
  window.errors = [];
  window.ReactNativeWebView = {postMessage: text => queuedMessages.push(text)};
  window.onerror = console.error = (...parts) => errors.push(parts.join(' '));
</script>`;

// Runs in the page.
const EXCHANGE_SCRIPT = `
  const [texts, resolve] = arguments;
  texts.forEach(data => dispatchEvent(new MessageEvent('message', {data})));
  requestAnimationFrame(() => requestAnimationFrame(() => resolve(queuedMessages.splice(0))));
`;

async function startPageServer() {
  const html = EDITOR_PAGE_HTML.replace('<head>', `<head>${BRIDGE_SCRIPT}`);
  const server = http.createServer((request, response) => {
    response.setHeader('Content-Type', 'text/html; charset=utf-8');
    response.end(html);
  });
  await new Promise(resolve => server.listen(0, '127.0.0.1', resolve));
  return server;
}

async function openEditor(
  driver,
  pageUrl,
  markedText,
  {width = 450, ...options},
) {
  const pendingTexts = [];
  const host = createRecordingHost({postText: text => pendingTexts.push(text)});

  async function exchangeMessages() {
    do {
      const texts = await driver.executeAsyncScript(
        EXCHANGE_SCRIPT,
        pendingTexts.splice(0),
      );
      texts.forEach(host.receiveText);
    } while (pendingTexts.length > 0);
  }

  async function sendMessage(type, payload) {
    host.sendMessage(type, payload);
    await exchangeMessages();
  }

  await driver.manage().window().setRect({width, height: 800});
  await driver.get(pageUrl);
  await waitUntil(async () =>
    expect(await driver.executeScript('return innerWidth')).toBe(width),
  );
  host.sendMessage('setAppearance', DEFAULT_APPEARANCE);
  host.openDocument({...parseMarkedText(markedText), ...options});
  await sendMessage('focusEditor');

  return {
    driver,
    sendMessage,

    async sendKeys(...keys) {
      await driver
        .actions()
        .sendKeys(...keys)
        .perform();
      await exchangeMessages();
    },

    async getMarkedText() {
      await exchangeMessages();
      return formatMarkedText({
        text: host.getReplicaText(),
        ...host.getLastMessage('editorStateChanged'),
      });
    },
  };
}

// Starts WebKitGTK through WebKitWebDriver, which needs an X display.
export async function launchWebKit() {
  const port = await findFreePort('127.0.0.1');
  const service = new DriverService('WebKitWebDriver', {
    hostname: '127.0.0.1',
    port,
    args: ['--host=127.0.0.1', `--port=${port}`],
  });
  const driver = await new Builder()
    .usingServer(await service.start())
    .withCapabilities({browserName: 'MiniBrowser'})
    .build();
  await driver.manage().setTimeouts({implicit: ELEMENT_TIMEOUT_MS});
  const server = await startPageServer();
  const pageUrl = `http://127.0.0.1:${server.address().port}/`;

  return {
    openEditor: (markedText, options = {}) =>
      openEditor(driver, pageUrl, markedText, options),
    getPageErrors: () => driver.executeScript('return errors'),

    async closeBrowser() {
      await driver.quit();
      await service.kill();
      server.close();
    },
  };
}

import {createChannel} from '../../src/editor/protocol/channel';

function connectChannels(pageHandlers) {
  const page = createChannel({
    postText: text => host.receiveText(text),
    handlers: pageHandlers,
  });
  const host = createChannel({postText: page.receiveText, handlers: {}});
  return host;
}

it('answers a request with the result of its handler', async () => {
  const host = connectChannels({getLength: ({text}) => text.length});

  await expect(host.sendRequest('getLength', {text: 'abc'})).resolves.toBe(3);
});

it('rejects a request whose handler throws', async () => {
  const host = connectChannels({
    getText() {
      throw new Error('not open');
    },
  });

  await expect(host.sendRequest('getText')).rejects.toThrow(
    'Request failed: type=getText cause=not open',
  );
});

it('rejects unanswered requests when it closes', async () => {
  const host = connectChannels({getText: () => new Promise(() => {})});
  const request = host.sendRequest('getText');

  host.closeChannel();

  await expect(request).rejects.toThrow('Channel closed: requestId=1');
});

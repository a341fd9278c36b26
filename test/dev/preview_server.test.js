import {once} from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import os from 'node:os';
import path from 'node:path';
import {decode, encode} from '@msgpack/msgpack';
import WebSocket from 'ws';
import {startPreviewServer} from '../../dev/server/preview_server';

let stateDirectory;
let server;

async function getStatusCode(urlPath, headers = {}) {
  const [response] = await once(
    http.get(server.url, {path: urlPath, headers}),
    'response',
  );
  response.resume();
  return response.statusCode;
}

function openSocket(headers) {
  const socket = new WebSocket(server.url, {headers});
  return once(socket, 'open').then(() => socket);
}

async function callServer(service, method, ...parameters) {
  const socket = await openSocket();
  socket.send(encode({callId: 1, service, method, parameters}));
  const [data] = await once(socket, 'message');
  return decode(data);
}

beforeEach(async () => {
  stateDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'deckle-'));
  server = await startPreviewServer({
    port: 0,
    stateDirectory,
    bundler: {getBundle: async () => ''},
  });
});

afterEach(async () => {
  await server.close();
  fs.rmSync(stateDirectory, {recursive: true});
});

it('serves the page to its own origin', async () => {
  expect(await getStatusCode('/', {Origin: new URL(server.url).origin})).toBe(
    200,
  );
});

describe.each([
  ['Host', 'other.invalid'],
  ['Origin', 'http://other.invalid'],
  ['Origin', 'null'],
  ['Sec-Fetch-Site', 'cross-site'],
])('with the header %s: %s', (name, value) => {
  it('refuses a request', async () => {
    expect(await getStatusCode('/bundle.js', {[name]: value})).toBe(403);
  });

  it('refuses a socket', async () => {
    await expect(openSocket({[name]: value})).rejects.toThrow('403');
  });
});

it('serves no file outside the export directory', async () => {
  await callServer('flagStorage', 'setItem', 'sort', 'name');

  expect(await getStatusCode('/exports/..%2Fflags.json')).toBe(404);
});

it('refuses to open a directory that the picker does not offer', async () => {
  const {error} = await callServer('libraryFiles', 'openLibrary', {
    rootUri: stateDirectory,
  });

  expect(error.name).toBe('FolderAccess');
});

it.each([
  ['sqlite', 'openConnection'],
  ['exportFiles', 'writeFile'],
])('refuses a directory in the file name of %s.%s', async (service, method) => {
  const {error} = await callServer(service, method, 'nested/../name', '');

  expect(error.message).toBe(
    'Expected a name without directories: fileName=nested/../name',
  );
});

it('refuses an inherited method', async () => {
  const {error} = await callServer('sqlite', 'constructor');

  expect(error.message).toBe(
    'Unknown method: service=sqlite method=constructor',
  );
});

it('closes a socket that sends a malformed message', async () => {
  const socket = await openSocket();
  socket.send('not a call');
  const [closeCode] = await once(socket, 'close');

  expect(closeCode).toBe(1007);
});

it('keeps the edits to the sample library when it is chosen again', async () => {
  const {result} = await callServer(
    'libraryChoices',
    'prepareLibrary',
    'sample',
  );
  const sheetPath = path.join(result.rootUri, 'Ideas.md');
  fs.writeFileSync(sheetPath, 'Edited');
  await callServer('libraryChoices', 'prepareLibrary', 'sample');

  expect(fs.readFileSync(sheetPath, 'utf8')).toBe('Edited');
});

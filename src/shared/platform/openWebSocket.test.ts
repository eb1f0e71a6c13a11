import {once} from 'node:events';
import {WebSocket, WebSocketServer} from 'ws';
import {openWebSocket} from './openWebSocket';

const createListener = () => ({
  onOpen: jest.fn(),
  onMessage: jest.fn(),
  onClose: jest.fn(),
});

function waitForCall(mock) {
  return new Promise(resolve => mock.mockImplementation(resolve));
}

describe('with a server', () => {
  let server;
  let url;

  beforeEach(async () => {
    server = new WebSocketServer({host: '127.0.0.1', port: 0});
    await once(server, 'listening');
    url = `ws://127.0.0.1:${server.address().port}`;
  });
  afterEach(() => server.close());

  test('exchanges text and reports the close code', async () => {
    server.on('connection', peer =>
      peer.on('message', text => {
        peer.send(Buffer.from('binary'));
        peer.send(`echo ${text}`);
        peer.close(4401);
      }),
    );
    const listener = createListener();
    const socket = openWebSocket(WebSocket, url, listener);

    socket.send('dropped while connecting');
    await waitForCall(listener.onOpen);
    socket.send('ping');

    expect(await waitForCall(listener.onClose)).toBe(4401);
    expect(listener.onMessage.mock.calls).toEqual([['echo ping']]);
  });

  test('reports a rejected handshake as code 1006', async () => {
    server.shouldHandle = () => false;
    const listener = createListener();

    openWebSocket(WebSocket, url, listener);

    expect(await waitForCall(listener.onClose)).toBe(1006);
  });
});

test('closes a socket that Android opens after close(), without any event', () => {
  const nativeSocket = {close: jest.fn()};
  const listener = createListener();
  openWebSocket(
    jest.fn(() => nativeSocket),
    'wss://api.example',
    listener,
  ).close();

  nativeSocket.onopen();
  nativeSocket.onmessage({data: 'late'});
  nativeSocket.onclose({code: 1000});

  expect(nativeSocket.close).toHaveBeenCalledTimes(2);
  for (const callback of Object.values(listener)) {
    expect(callback).not.toHaveBeenCalled();
  }
});

import {nativeModules} from '../../../../dev/testing/nativeModules';
import axios from 'axios';
import {DeviceEventEmitter} from 'react-native';
import {createNetwork} from './network';

// Runs axios over React Native's own XMLHttpRequest and FormData, down to the native module.
jest.mock('axios', () => {
  global.XMLHttpRequest = jest.requireActual(
    'react-native/Libraries/Network/XMLHttpRequest',
  ).default;
  global.FormData = jest.requireActual(
    'react-native/Libraries/Network/FormData',
  ).default;
  return jest.requireActual('axios');
});

const REQUEST_ID = 7;

beforeEach(() => {
  nativeModules.Networking.abortRequest = jest.fn();
});

describe('httpAdapter', () => {
  const filePart = {uri: 'file:///data/page', name: 'page', type: 'image/jpeg'};

  async function startUpload(config) {
    const form = new FormData();
    form.append('id', 'file-1');
    form.append('file', filePart);
    const client = axios.create({adapter: createNetwork().httpAdapter});
    const nativeRequest = new Promise(resolve => {
      nativeModules.Networking.sendRequest = (query, reportRequestId) => {
        reportRequestId(REQUEST_ID);
        resolve(query);
      };
    });
    const response = client.post('https://api.example/files', form, config);
    return {request: await nativeRequest, response};
  }

  test('passes file parts by URI and leaves the content type to the native module', async () => {
    const {request} = await startUpload();

    expect(request.data.formData).toMatchObject([
      {fieldName: 'id', string: 'file-1'},
      filePart,
    ]);
    expect(request.headers).not.toHaveProperty('content-type');
  });

  test('reports upload progress', async () => {
    const onUploadProgress = jest.fn();
    await startUpload({onUploadProgress});

    DeviceEventEmitter.emit('didSendNetworkData', [REQUEST_ID, 10, 40]);

    expect(onUploadProgress).toHaveBeenCalledWith(
      expect.objectContaining({loaded: 10, total: 40}),
    );
  });

  test('an AbortSignal cancels the native request', async () => {
    const controller = new AbortController();
    const {response} = await startUpload({signal: controller.signal});

    controller.abort();

    await expect(response).rejects.toMatchObject({code: 'ERR_CANCELED'});
    expect(nativeModules.Networking.abortRequest).toHaveBeenCalledWith(
      REQUEST_ID,
    );
  });
});

test('connectivity reports link changes only, and an unknown link as connected', () => {
  const listener = jest.fn();
  const unsubscribe = createNetwork().subscribeToConnectivity(listener);

  for (const state of [
    {type: 'unknown', isConnected: null},
    {type: 'wifi', isConnected: true, details: {strength: 80}},
    {type: 'wifi', isConnected: true, details: {strength: 40}},
    {type: 'none', isConnected: false},
  ]) {
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
  }
  unsubscribe();

  expect(listener.mock.calls).toEqual([[true], [true], [false]]);
});

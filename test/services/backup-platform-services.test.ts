import axios, { type InternalAxiosRequestConfig } from 'axios';
import { getItem, setItemAsync } from 'expo-secure-store';
import { createPlatformBackupServices } from '@/services/backup/platform-backup-services';

jest.mock('@/services/backup/platform-identity', () => ({}));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly',
  getItem: jest.fn(),
  setItemAsync: jest.fn(),
}));

afterEach(() => jest.restoreAllMocks());

function createServices() {
  const adapter = jest.fn((config: InternalAxiosRequestConfig) =>
    Promise.resolve({ config, status: 204, statusText: '', headers: {}, data: '' }),
  );
  return { adapter, ...createPlatformBackupServices(axios.create({ baseURL: 'https://api.test/v1/', adapter })) };
}

test('a secret is stored for this device only', async () => {
  await createServices().secureStorage.set('session', 'secret');

  expect(setItemAsync).toHaveBeenCalledWith('session', 'secret', { keychainAccessible: 'thisDeviceOnly' });
});

test('a missing secret is undefined', () => {
  jest.mocked(getItem).mockReturnValue(null);

  expect(createServices().secureStorage.getString('session')).toBeUndefined();
});

test("a photo is uploaded as React Native's file part", async () => {
  const appendPart = jest.spyOn(FormData.prototype, 'append');
  const { api, adapter } = createServices();

  await api.uploadPhoto('token', 'photo-id', 'file:///photos/photo-id.jpg');

  expect(appendPart).toHaveBeenCalledWith('file', {
    uri: 'file:///photos/photo-id.jpg',
    name: 'photo.jpg',
    type: 'image/jpeg',
  });
  expect(adapter.mock.calls[0]?.[0]).toMatchObject({ method: 'put', url: '/photos/photo-id' });
});

describe('the live connection', () => {
  function openConnection() {
    const socket = { send: jest.fn(), onopen: () => undefined };
    const createSocket = jest.fn(() => socket);
    Object.assign(globalThis, { WebSocket: createSocket });
    createServices().openLiveConnection('token', { onChange: jest.fn(), onClose: jest.fn() });
    return { socket, createSocket };
  }

  test('uses wss', () => {
    expect(openConnection().createSocket).toHaveBeenCalledWith('wss://api.test/v1/sync/changes');
  });

  test('sends the token as a message', () => {
    const { socket } = openConnection();

    socket.onopen();

    expect(socket.send).toHaveBeenCalledWith('token');
  });
});

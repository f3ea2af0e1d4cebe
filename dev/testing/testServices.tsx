/* global jest */
import { TextInput, View } from 'react-native';
import { createFakeApi } from '../fakeApi/fakeApi';
import { injectFaults } from '../fakeApi/faultInjection';
import {
  createMemoryFileStorage,
  createMemoryKeyValueStorage,
  createMemoryTokenStorage,
} from '../fakeServices/memoryStorage';
import { createTestFileServices } from './testFileServices';

/** A test picks a date by changing the text of the input labelled "Date picker". */
function DateDialog({ onSelect }) {
  return <TextInput aria-label="Date picker" onChangeText={onSelect} />;
}

/** Creates the services of one phone that talks to `backend`. */
export function createTestDevice(backend) {
  const faults = {};
  const networkListeners = new Set();
  const fileStorage = createMemoryFileStorage();
  const { PdfView, ...fileServices } = createTestFileServices(fileStorage);

  const services = {
    ...fileServices,
    fileStorage,
    createApi: options => injectFaults(createFakeApi(backend, fileStorage, options), faults),
    tokenStorage: createMemoryTokenStorage(),
    keyValueStorage: createMemoryKeyValueStorage(),
    networkStatus: {
      subscribe(listener) {
        networkListeners.add(listener);
        listener(!faults.isOffline);
        return () => networkListeners.delete(listener);
      },
    },
    passkeys: {
      isSupported: jest.fn(() => false),
      createCredential: jest.fn(),
      getCredential: jest.fn(),
    },
    setColorScheme: jest.fn(),
    views: { Gradient: View, DateDialog, PdfView },
  };

  function setOnline(isOnline) {
    faults.isOffline = !isOnline;
    networkListeners.forEach(listener => listener(isOnline));
  }

  return { services, faults, setOnline };
}

import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createHttpApi } from '../../../src/services/http/httpApi';
import type { NetworkStatus, Services } from '../../../src/services/services';
import type { TokenStorage } from '../../../src/services/storage';
import { injectFaults, type Faults } from '../../fakeApi/faultInjection';
import { DateDialog } from './DateDialog';
import { browserFileServices } from './fileServices';
import { Gradient } from './Gradient';
import { browserPasskeys } from './passkeys';

const tokenStorage: TokenStorage = {
  load: async () => JSON.parse(localStorage.getItem('tokens') ?? 'null'),
  save: async tokens => localStorage.setItem('tokens', JSON.stringify(tokens)),
  clear: async () => localStorage.removeItem('tokens'),
};

/** Reads `?delay=2000`, `?offline` and `?status=503` from the preview's address. */
function readFaults(): Faults {
  const query = new URLSearchParams(window.location.search);
  return {
    delayMs: Number(query.get('delay')),
    isOffline: query.has('offline'),
    status: Number(query.get('status')),
  };
}

function createNetworkStatus(faults: Faults): NetworkStatus {
  return {
    subscribe(listener) {
      const controller = new AbortController();
      const reportStatus = () => listener(navigator.onLine && !faults.isOffline);
      window.addEventListener('online', reportStatus, controller);
      window.addEventListener('offline', reportStatus, controller);
      reportStatus();
      return () => controller.abort();
    },
  };
}

export function createBrowserServices(): Services {
  const faults = readFaults();
  const { fileTransfer, PdfView, ...fileServices } = browserFileServices;
  const httpDependencies = { baseUrl: window.location.origin, tokenStorage, fileTransfer };
  return {
    ...fileServices,
    createApi: options => injectFaults(createHttpApi(httpDependencies, options), faults),
    tokenStorage,
    keyValueStorage: createAsyncStorage('firmhand'),
    networkStatus: createNetworkStatus(faults),
    passkeys: browserPasskeys,
    setColorScheme(scheme) {
      document.documentElement.style.colorScheme = scheme === 'unspecified' ? 'light dark' : scheme;
    },
    views: { Gradient, DateDialog, PdfView },
  };
}

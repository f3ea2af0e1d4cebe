import { NativeModules } from 'react-native';

const DEVELOPMENT_API_PORT = 3000;

/** Without `configuredUrl`, a debug build uses the computer that serves its JavaScript bundle. */
export function getApiUrl(configuredUrl: string | undefined, isDebugBuild: boolean): string {
  if (configuredUrl) {
    return configuredUrl.replace(/\/+$/, '');
  }
  if (!isDebugBuild) {
    throw new Error('FIRMHAND_API_URL must be set when a release bundle is built');
  }
  const { scriptURL } = NativeModules.SourceCode.getConstants();
  const [, host = 'localhost'] = /^https?:\/\/([^/:]+)/.exec(scriptURL) ?? [];
  return `http://${host}:${DEVELOPMENT_API_PORT}`;
}

// The preview's entry point. It passes browser services to the app that the phone runs.
import { AppRegistry, Platform } from 'react-native';
import { App } from '../../src/app/App';
import { fonts } from '../../src/theme';
import { storeSignIn } from '../storeSignIn';
import { createBrowserServices } from './services/browserServices';

// From this version on, gifted-charts draws gradients with CSS instead of a native package.
Object.assign(Platform, { constants: { reactNativeVersion: { major: 0, minor: 87, patch: 0 } } });

const services = createBrowserServices();

function Preview() {
  return <App services={services} />;
}

async function loadFont(family: string) {
  document.fonts.add(await new FontFace(family, `url(/fonts/${family}.ttf)`).load());
}

/** End-to-end tests that are not about signing in pass a sign-in's result in the address. */
async function applySignInParameter() {
  const url = new URL(window.location.href);
  const authResult = url.searchParams.get('authResult');
  if (authResult) {
    await storeSignIn(services, JSON.parse(authResult));
    url.searchParams.delete('authResult');
    window.history.replaceState(null, '', url);
  }
}

async function startPreview() {
  await Promise.all([...Object.values(fonts), 'Ionicons'].map(loadFont));
  await applySignInParameter();
  AppRegistry.registerComponent('Preview', () => Preview);
  AppRegistry.runApplication('Preview', { rootTag: document.getElementById('root') });
}

void startPreview();

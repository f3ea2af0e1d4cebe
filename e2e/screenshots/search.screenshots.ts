import { signInSeededUser } from '../support/backend';
import { test } from '../support/fixtures';
import { captureScreen } from './capture';

test('search', async ({ openApp }) => {
  const app = await openApp(await signInSeededUser('admin'));
  await app.press('Search');
  await captureScreen(app, 'search-empty');
  await app.fillField('Search everything', 'pack');
  await app.waitForText('Baltic Packaging');
  await captureScreen(app, 'search-results');
  await app.setOnline(false);
  await app.fillField('Search everything', 'pa');
  await captureScreen(app, 'search-offline');
});

test('search while the server has not answered', async ({ openApp }) => {
  const app = await openApp(await signInSeededUser('admin'));
  await app.page.route(/\/search\?/, () => {});
  await app.press('Search');
  await app.fillField('Search everything', 'pallet wrap');
  await app.waitForText('Pallet wrap');
  await captureScreen(app, 'search-pending');
});

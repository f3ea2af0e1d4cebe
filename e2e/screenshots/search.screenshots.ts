import { signInSeededUser } from '../support/backend';
import { test } from '../support/fixtures';
import { capture } from './capture';

test('search', async ({ openApp }) => {
  const app = await openApp(await signInSeededUser('admin'));
  await app.press('Search');
  await capture(app, 'search-empty');
  await app.fillField('Search everything', 'pack');
  await app.waitForText('Baltic Packaging');
  await capture(app, 'search-results');
  await app.setOnline(false);
  await app.fillField('Search everything', 'pa');
  await capture(app, 'search-offline');
});

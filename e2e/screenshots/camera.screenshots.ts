import { createTestCompany } from '../support/backend';
import { expect, test } from '../support/fixtures';
import { captureScreen } from './capture';

test('scanning two pages with the camera', async ({ openApp }) => {
  const app = await openApp(await createTestCompany());
  async function openCamera() {
    await app.getByRole('button', 'Add document').first().click();
    await app.press(/^Scan/);
  }
  await app.openTab('More');
  await app.press(/^Archive/);
  await openCamera();
  await app.waitForText('Camera access is off');
  await captureScreen(app, 'camera-denied');
  await app.press('Close');

  await app.page.context().grantPermissions(['camera']);
  await openCamera();
  await app.press('Take picture');
  await app.waitForText('Retake');
  await captureScreen(app, 'camera-review');
  await app.press('Add page');
  await captureScreen(app, 'camera-second-page');
  await app.press('Take picture');
  await app.waitForText('Retake');
  await app.getByRole('img', 'The picture you took').first().dblclick({ force: true });
  await captureScreen(app, 'camera-review-zoomed');
  await app.press('Done');

  await app.fillField('Title', 'Delivery note');
  await app.fillField('Folder', 'Deliveries');
  await app.press('Save document');
  await app.waitForText('Done');
  await app.press(/Delivery note/);
  await expect(app.getByRole('document', 'PDF pages').locator('canvas')).toHaveCount(2);
  await captureScreen(app, 'camera-scanned-pdf');
});

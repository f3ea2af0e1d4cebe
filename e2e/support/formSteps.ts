import { expect } from '@playwright/test';
import { createRecord, requireSuccess } from './backend';

/** Publishes a form named "Van check", unless `values` names another, and returns its path. */
export async function publishTemplate(admin, values) {
  const { id } = await createRecord(admin, '/forms/templates', { name: 'Van check', ...values });
  await requireSuccess(admin.post(`/forms/templates/${id}/publish`));
  return `/forms/templates/${id}`;
}

export async function openTemplate(app, name = /Van check/) {
  await app.openTab('Forms');
  await app.press(name);
}

export async function openBuilder(app) {
  await app.press('Manage form');
  await app.press(/Edit form/);
}

export async function choosePhoto(app, label, buffer) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.press(`Choose photo: ${label}`);
  await (await fileChooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
  await app.getByRole('button', `View photo: ${label}`).waitFor();
}

function getFieldHandle(app, label) {
  return app.getByRole('img', new RegExp(`^Reorder ${label}`));
}

/** Waits until the builder shows the field `upperLabel` above the field `lowerLabel`. */
export async function waitForFieldOrder(app, upperLabel, lowerLabel) {
  const getTop = async label => (await getFieldHandle(app, label).boundingBox()).y;
  await expect(async () => {
    expect(await getTop(upperLabel)).toBeLessThan(await getTop(lowerLabel));
  }).toPass();
}

/** Drags the handle of the field `label` by `distance` pixels and keeps holding it. */
export async function startFieldDrag(app, label, distance) {
  const handle = getFieldHandle(app, label);
  await handle.hover();
  const { x, y, width, height } = await handle.boundingBox();
  await app.page.mouse.down();
  await app.page.mouse.move(x + width / 2, y + height / 2 + distance, { steps: 20 });
}

import { drawLetterPdf } from '../../server/scripts/sampleFiles.ts';

export function drawTestPdf(paragraphs = ['The forklift is due for its service.']) {
  return drawLetterPdf({ issuer: 'Quayside Estates', heading: 'Notice', paragraphs });
}

export async function openArchive(app) {
  await app.openTab('More');
  await app.press(/^Archive/);
  return app;
}

/** Presses `buttonName` and answers the file picker that it opens with a PDF. */
export async function pickPdf(app, name, { buffer, buttonName = /^Choose a file/ } = {}) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.press(buttonName);
  await (
    await fileChooser
  ).setFiles({ name, mimeType: 'application/pdf', buffer: buffer ?? (await drawTestPdf()) });
  await app.waitForText('New document');
}

export async function saveInFolder(app, folder = 'Contracts') {
  await app.press(folder, 'radio');
  await app.press('Save document');
}

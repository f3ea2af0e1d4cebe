import { fillField, press, renderApp } from './renderApp';
import { createLocalFile } from './testFileServices';

export async function openArchive(member) {
  const device = await renderApp(member, 'More');
  await press(/^Archive/);
  return device;
}

/** Picks a file, by default Invoice.pdf, from the open menu of sources. */
export async function pickFile({ services }, values = {}) {
  services.filePickers.pickFile.mockResolvedValue(
    await createLocalFile(services.fileStorage, values),
  );
  await press(/^Choose a file/);
}

export async function saveInFolder(folder = 'Invoices') {
  await fillField('Folder', folder);
  await press('Save document');
}

/** Presses `buttonName` and picks a file of `content`, which is text or bytes. */
export async function chooseSpreadsheet(app, { name, content }, buttonName = 'Choose a file') {
  const [fileChooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.press(buttonName),
  ]);
  await fileChooser.setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}

export async function openStockImport(app) {
  await app.openTab('Stock');
  await app.press('Stock options');
  await app.press(/^Import items/);
}

export async function openAccountImport(app) {
  await app.openTab('Finance');
  await app.press('Import accounts');
}

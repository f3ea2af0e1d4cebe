import { fireEvent, screen } from '@testing-library/react-native';
import { stubDownload } from '../../../dev/testing/factories/exports';
import { createTestAccount } from '../../../dev/testing/factories/finance';
import {
  advanceTime,
  applyChange,
  pickDate,
  press,
  renderApp,
} from '../../../dev/testing/renderApp';
import { createTestCompany } from '../../../dev/testing/testCompany';
import { ApiError } from '../../../server/src/http/apiError.ts';

async function openStatement() {
  const { backend, finance } = createTestCompany();
  createTestAccount(finance);
  const handler = stubDownload(backend, 'exportStatement');
  const device = await renderApp(finance, 'Finance');
  await press(/Cedar Workshop/);
  return { ...device, handler, shareFile: device.services.sharing.shareFile };
}

async function openSheet() {
  const fixture = await openStatement();
  await press('Share statement');
  return fixture;
}

it('shares the chosen format and preset period', async () => {
  const { handler, shareFile } = await openSheet();
  await press('CSV', 'radio');
  await press('Last month', 'radio');

  await press('Share CSV file');

  expect(handler.mock.calls[0][0]).toMatchObject({
    format: 'csv',
    from: '2026-12-01',
    to: '2026-12-31',
    locale: 'en-US',
  });
  expect(shareFile).toHaveBeenCalledWith(
    expect.objectContaining({
      name: 'Statement Cedar Workshop 2026-12-01 to 2026-12-31.csv',
      mimeType: 'text/csv',
    }),
  );
});

it('starts from the period that the statement shows', async () => {
  await openStatement();
  await press('All dates');
  await press('Last year', 'radio');

  await press('Share statement');

  expect(screen.getByRole('radio', { name: 'Last year' })).toBeChecked();
});

it('marks a custom period that ends before it starts', async () => {
  const { handler } = await openSheet();
  await press('Custom', 'radio');
  await pickDate('To', '2026-06-01');

  await press('Share PDF file');

  expect(screen.getByText('The end can’t be before the start')).toBeOnTheScreen();
  expect(handler).not.toHaveBeenCalled();
});

it('ignores invalid custom dates once a preset is chosen', async () => {
  const { shareFile } = await openSheet();
  await press('Custom', 'radio');
  await pickDate('To', '2026-06-01');
  await press('Share PDF file');
  await press('This year', 'radio');

  await press('Share PDF file');

  expect(shareFile).toHaveBeenCalledTimes(1);
});

it('says what to do when the statement is too long', async () => {
  const { handler } = await openSheet();
  handler.mockImplementation(() => {
    throw new ApiError('export_too_large', 'format pdf holds at most 1000 entries');
  });

  await press('Share PDF file');

  expect(screen.getByText(/Choose a shorter period/)).toBeOnTheScreen();
});

it('says that exporting needs a connection', async () => {
  const { setOnline } = await openSheet();

  await applyChange(() => setOnline(false));

  expect(screen.getByText('Exporting needs a connection.')).toBeOnTheScreen();
});

it('retries a failed download', async () => {
  const { faults, shareFile } = await openSheet();
  faults.status = 500;
  await press('Share PDF file');
  faults.status = undefined;

  await press('Retry');

  expect(shareFile).toHaveBeenCalledTimes(1);
});

it('opens no share sheet once the user has dismissed a running export', async () => {
  const { faults, handler, shareFile } = await openSheet();
  faults.delayMs = 5000;
  await applyChange(
    () => void fireEvent.press(screen.getByRole('button', { name: 'Share PDF file' })),
  );

  await press('Dismiss');
  await advanceTime(5000);

  expect(handler).toHaveBeenCalledTimes(1);
  expect(shareFile).not.toHaveBeenCalled();
});

it('removes the download after sharing it', async () => {
  const { services } = await openSheet();
  const writeBytes = jest.spyOn(services.fileStorage, 'writeBytes');

  await press('Share PDF file');

  expect(await services.fileStorage.getUri(writeBytes.mock.calls[0][0])).toBeNull();
});

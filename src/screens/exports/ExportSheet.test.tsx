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
import { getStoragePath } from '../../state/persistence/storagePaths';
import { ANIMATION_DURATION_MS } from '../../theme';

async function openStatement() {
  const { backend, finance } = createTestCompany();
  createTestAccount(finance);
  const handler = stubDownload(backend, 'exportStatement');
  const device = await renderApp(finance, 'Finance');
  await press(/Cedar Workshop/);
  return { ...device, finance, handler, shareFile: device.services.sharing.shareFile };
}

async function openSheet() {
  const fixture = await openStatement();
  await press('Share statement');
  return fixture;
}

async function shareLastMonthAsCsv() {
  const fixture = await openSheet();
  await press('CSV', 'radio');
  await press('Last month', 'radio');
  await press('Share CSV file');
  return fixture;
}

function rejectAsTooLarge() {
  throw new ApiError('export_too_large', 'the export exceeds the limit of its format');
}

it('requests the chosen format and preset period', async () => {
  const { handler } = await shareLastMonthAsCsv();

  expect(handler.mock.calls[0][0]).toMatchObject({
    format: 'csv',
    from: '2026-12-01',
    to: '2026-12-31',
    locale: 'en-US',
  });
});

it('shares the file under a name with its period and format', async () => {
  const { shareFile } = await shareLastMonthAsCsv();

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
  handler.mockImplementation(rejectAsTooLarge);

  await press('Share PDF file');

  expect(screen.getByText(/Choose a shorter period/)).toBeOnTheScreen();
});

it('does not recommend CSV when a CSV file is too large', async () => {
  const { handler } = await openSheet();
  handler.mockImplementation(rejectAsTooLarge);
  await press('CSV', 'radio');

  await press('Share CSV file');

  expect(screen.getByText('Couldn’t share the file.')).toBeOnTheScreen();
  expect(screen.queryByText(/CSV has no limit/)).toBeNull();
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

it('removes the download after sharing it', async () => {
  const { services, shareFile } = await shareLastMonthAsCsv();

  expect(shareFile).toHaveBeenCalledTimes(1);
  expect(services.fileStorage.listPaths()).toEqual([]);
});

it('removes the partial file of an export during which the app was killed', async () => {
  const { services, finance } = await openSheet();
  const path = `${getStoragePath(finance, 'cache')}/exports/interrupted.part`;
  await services.fileStorage.writeBytes(path, new Uint8Array(1));

  await press('Share PDF file');

  expect(services.fileStorage.listPaths()).toEqual([]);
});

describe('a running export', () => {
  const RESPONSE_DELAY_MS = 5000;

  async function startSlowExport() {
    const fixture = await openSheet();
    const writeBytes = jest.spyOn(fixture.services.fileStorage, 'writeBytes');
    fixture.faults.delayMs = RESPONSE_DELAY_MS;
    const responseTime = Date.now() + RESPONSE_DELAY_MS;
    await applyChange(
      () => void fireEvent.press(screen.getByRole('button', { name: 'Share PDF file' })),
    );
    return { ...fixture, writeBytes, responseTime };
  }

  it('stores no file once the sheet is dismissed', async () => {
    const { writeBytes } = await startSlowExport();

    await press('Dismiss');
    await advanceTime(RESPONSE_DELAY_MS);

    expect(writeBytes).not.toHaveBeenCalled();
  });

  it('stores no file once its screen is unmounted', async () => {
    const { writeBytes } = await startSlowExport();

    screen.unmount();
    await advanceTime(RESPONSE_DELAY_MS);

    expect(writeBytes).not.toHaveBeenCalled();
  });

  it('shows no failure once the sheet is dismissed', async () => {
    const { faults } = await startSlowExport();

    await press('Dismiss');
    faults.isOffline = true;
    await advanceTime(RESPONSE_DELAY_MS);

    expect(screen.queryByText('Couldn’t share the file.')).toBeNull();
  });

  it('opens no share sheet for a response that arrives while the sheet slides out', async () => {
    const { handler, shareFile, responseTime } = await startSlowExport();
    await advanceTime(responseTime - Date.now() - ANIMATION_DURATION_MS + 1);

    await press('Dismiss');

    expect(handler).toHaveBeenCalledTimes(1);
    expect(shareFile).not.toHaveBeenCalled();
  });
});

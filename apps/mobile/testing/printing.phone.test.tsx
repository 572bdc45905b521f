import { act, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { router } from 'expo-router';
import { shareAsync } from 'expo-sharing';
import { printPage } from '@/lib/platform/printing';
import { openFund, press } from './app';

jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => {}), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

test('previews a statement with scripts off, and hands the same page to the printer and the share sheet', async () => {
  const { person, fund } = await openFund();
  await person.addEntry(fund, { amount: '12.34', date: '2026-03-01' });
  act(() => router.push(`/fund/${fund.id}/statement?from=2026-01-01&to=2026-12-31`));
  const { source, javaScriptEnabled } = (await screen.findByLabelText('Preview')).props;
  expect([source.html, javaScriptEnabled]).toEqual([expect.stringContaining('−$12.34'), false]);

  await screen.findByRole('button', { name: 'Print', disabled: false });
  await press('Print');
  await waitFor(() => expect(printAsync).toHaveBeenCalledWith(expect.objectContaining(source)));

  const made = new File(Paths.cache, 'made.pdf');
  made.write('%PDF');
  printToFileAsync.mockResolvedValue({ uri: made.uri });
  await press('Share as PDF');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining(source));
  expect([mimeType, await new File(uri).text()]).toEqual(['application/pdf', '%PDF']);
});

test('closing the print dialog is no failure, and any other error is', async () => {
  printAsync
    .mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' })
    .mockRejectedValueOnce(new Error('No printer'));
  await printPage('');
  await expect(printPage('')).rejects.toThrow('No printer');
});

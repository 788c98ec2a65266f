import { printAsync, printToFileAsync } from 'expo-print';
import { expect, test, vi } from 'vitest';
import { printer } from '../printer';
import { shareSheet } from '../shareSheet';
import { File, Paths, storedFiles } from './fakeFiles';

vi.mock('expo-file-system', () => import('./fakeFiles'));
vi.mock('expo-asset', () => ({}));
vi.mock('expo-sharing', () => ({ shareAsync: async () => {} }));
vi.mock('react-native', () => ({}));
vi.mock('expo-print', () => ({
  printToFileAsync: vi.fn(async () => {
    const pdf = new File(Paths.document, 'sheet.pdf');
    pdf.create();
    return pdf;
  }),
  printAsync: vi.fn(async () => {}),
}));

const PRINTOUT = {
  html: '<h1>Week 3</h1>',
  paper: 'A4',
  name: 'Week 3',
} as const;

test("A4 is asked for by its size, since the system's default is Letter", async () => {
  await printer.print(PRINTOUT);
  expect(printToFileAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ width: 595, height: 842 })
  );
});

test("closing iOS's print dialog is no failure", async () => {
  vi.mocked(printAsync).mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });
  await expect(printer.print(PRINTOUT)).resolves.toBeUndefined();
});

test('a job that fails is one', async () => {
  const failure = { code: 'ERR_PRINTING_JOB_FAILED' };
  vi.mocked(printAsync).mockRejectedValueOnce(failure);
  await expect(printer.print(PRINTOUT)).rejects.toBe(failure);
});

test.each([
  ['a print', () => printer.print(PRINTOUT)],
  ['a saved PDF', () => printer.savePdf(PRINTOUT)],
  [
    'an export',
    () =>
      shareSheet.sendFile({
        name: 'Lyrid.json',
        mimeType: 'application/json',
        text: '{}',
      }),
  ],
])('%s leaves no file once it is forgotten', async (_, handOver) => {
  await handOver();
  await shareSheet.forgetFiles();
  expect(storedFiles()).toEqual([]);
});

import { printAsync, printToFileAsync } from 'expo-print';
import { expect, test, vi } from 'vitest';
import { printer } from '../printer';

vi.mock('expo-file-system', () => import('./fakeFiles'));
vi.mock('expo-asset', () => ({}));
vi.mock('expo-sharing', () => ({}));
vi.mock('react-native', () => ({}));
vi.mock('expo-print', () => ({
  printToFileAsync: vi.fn(async () => ({ uri: 'sheet.pdf' })),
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

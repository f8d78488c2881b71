import { shareMock } from '../../../test/nativeMocks/share';
import { shareSheet } from './shareSheet';

const FILE = {
  fileName: 'Longway 2027-01-10.gpx',
  mimeType: 'application/gpx+xml',
  contents: '<desc>Große Runde #2, 100% &amp; 🌳?</desc>\n',
};

it('shares the contents unchanged under the file name', async () => {
  await shareSheet.shareFile(FILE);

  expect(shareMock.sharedFile).toEqual({ fileName: FILE.fileName, contents: FILE.contents });
});

it('resolves when the sheet is dismissed', async () => {
  shareMock.outcome = 'dismissed';

  await expect(shareSheet.shareFile(FILE)).resolves.toBeUndefined();
});

it('rejects when the chosen activity fails', async () => {
  shareMock.outcome = 'failed';

  await expect(shareSheet.shareFile(FILE)).rejects.toThrow('activityError');
});

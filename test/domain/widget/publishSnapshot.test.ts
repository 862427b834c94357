import { StorageFullError } from '@/domain/errors';
import { publishSnapshot } from '@/domain/widget/publishSnapshot';
import { createFakeWidgetHost } from '@test/fakes/createFakeWidgetHost';

function buildContent(...fileNames: string[]) {
  return {
    snapshot: { cardsByNumber: {}, daysByDateKey: {} },
    imageSourcesByFileName: new Map(fileNames.map((name) => [name, `file:///${name}`])),
  };
}

test('copies only the images that are not stored yet', async () => {
  const host = createFakeWidgetHost();
  host.sourcesByFileName.set('a.jpg', 'file:///a.jpg');

  await publishSnapshot(host, buildContent('a.jpg', 'b.jpg'));

  expect(host.copyImage.mock.calls).toEqual([['file:///b.jpg', 'b.jpg']]);
});

test('deletes the images of the previous deck even when the disk is full', async () => {
  const host = createFakeWidgetHost();
  host.sourcesByFileName.set('old.jpg', 'file:///old.jpg');
  host.writeError = new StorageFullError();

  await expect(publishSnapshot(host, buildContent('new.jpg'))).rejects.toThrow(StorageFullError);

  expect(await host.listImageFileNames()).toEqual([]);
});

test('copies the other images when one is unreadable', async () => {
  const host = createFakeWidgetHost();
  host.copyImage.mockRejectedValueOnce(new Error('a.jpg does not exist'));

  await expect(publishSnapshot(host, buildContent('a.jpg', 'b.jpg'))).rejects.toThrow('a.jpg');

  expect(await host.listImageFileNames()).toEqual(['b.jpg']);
});

test('redraws the widgets after a failed update', async () => {
  const host = createFakeWidgetHost();
  host.writeError = new StorageFullError();

  await publishSnapshot(host, buildContent('a.jpg')).catch(() => undefined);

  expect(host.reloadWidgets).toHaveBeenCalledTimes(1);
});

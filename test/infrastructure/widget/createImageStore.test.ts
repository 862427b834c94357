import { createImageStore } from '@/infrastructure/widget/createImageStore';
import { Directory, File, resetFileSystem, storeFile } from '@test/support/fileSystemDouble';

jest.mock('expo-file-system', () => require('@test/support/fileSystemDouble'));

// Models an Android release, where a bundled image is a drawable resource and not a file.
jest.mock('expo-asset', () => ({
  Asset: class Asset {
    static fromModule() {
      const uri = 'assets_decks_heirloom_thumbnails_01';
      return new Asset({ uri, localUri: uri, downloaded: true, hash: 'abc', type: 'webp' });
    }
    constructor(descriptor: object) {
      Object.assign(this, descriptor);
    }
    async downloadAsync() {
      if (!this.downloaded) this.localUri = `file:///cache/ExponentAsset-${this.hash}.${this.type}`;
      return this;
    }
  },
}));

const store = createImageStore(() => new Directory('file:///documents/widget-images'));

beforeEach(resetFileSystem);

test('copies a built-in image that is a drawable resource', async () => {
  storeFile('file:///cache/ExponentAsset-abc.webp', 'pixels');

  await store.copyImage(1, 'heirloom-1.webp');

  expect(new File('file:///documents/widget-images/heirloom-1.webp').textSync()).toBe('pixels');
});

test('lists no image before the first update', async () => {
  expect(await store.listImageFileNames()).toEqual([]);
});

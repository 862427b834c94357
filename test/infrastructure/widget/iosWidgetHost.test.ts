import { readFileSync } from 'node:fs';

import { ExtensionStorage } from '@bacons/apple-targets';

import { StorageFullError } from '@/domain/errors';
import { iosWidgetHost } from '@/infrastructure/widget/iosWidgetHost';
import { TABLE_COLORS } from '@/theme/palettes';
import { buildWidgetSnapshot } from '@test/factories/buildWidgetSnapshot';
import {
  Directory,
  File,
  fileSystem,
  listFileUris,
  Paths,
  resetFileSystem,
  storeFile,
} from '@test/support/fileSystemDouble';

jest.mock('expo-file-system', () => require('@test/support/fileSystemDouble'));

const mockDefaults = new Map<string, unknown>();
jest.mock('@bacons/apple-targets', () => ({
  ExtensionStorage: class {
    static reloadWidget = jest.fn();
    constructor(suiteName: string) {
      this.suiteName = suiteName;
    }
    set(key: string, value: unknown) {
      mockDefaults.set(`${this.suiteName}/${key}`, value);
    }
    get(key: string) {
      return mockDefaults.get(`${this.suiteName}/${key}`);
    }
  },
}));

const readSwift = (name: string) => readFileSync(`targets/widget/${name}.swift`, 'utf8');
const getSwiftConstant = (name: string) =>
  new RegExp(`static let ${name} = "(.*)"`).exec(readSwift('WidgetSnapshot'))[1];

/** Throws where Swift's JSONDecoder would, and on a key that the Swift struct does not declare. */
function assertDecodable(value, type: string) {
  const [, elementType] = /^\[(?:String: )?(\w+)\]$/.exec(type) ?? [];
  if (elementType) {
    expect(Array.isArray(value)).toBe(!type.includes(':'));
    expect(Object.values(value)).not.toEqual([]);
    for (const element of Object.values(value)) assertDecodable(element, elementType);
  } else if (type === 'String' || type === 'Int') {
    expect(typeof value).toBe(type === 'Int' ? 'number' : 'string');
  } else {
    const [body] = new RegExp(`struct ${type}: Decodable {[^}]*`).exec(readSwift('WidgetSnapshot'));
    const fields = [...body.matchAll(/let (\w+): (.+)/g)];
    expect(Object.keys(value).sort()).toEqual(fields.map(([, name]) => name).sort());
    for (const [, name, fieldType] of fields) assertDecodable(value[name], fieldType);
  }
}

beforeEach(() => {
  jest.restoreAllMocks();
  mockDefaults.clear();
  resetFileSystem();
  Paths.appleSharedContainers = {
    [getSwiftConstant('appGroupId')]: new Directory('file:///group'),
  };
});

test('stores a JSON string with the keys and types that Swift decodes, where Swift reads it', async () => {
  await iosWidgetHost.writeSnapshot(buildWidgetSnapshot());

  const json = mockDefaults.get(
    `${getSwiftConstant('appGroupId')}/${getSwiftConstant('snapshotKey')}`,
  );
  assertDecodable(JSON.parse(json), 'WidgetSnapshot');
});

test('copies an image into the directory that Swift reads', async () => {
  storeFile('file:///documents/deck-images/a.jpg', 'pixels');

  await iosWidgetHost.copyImage('file:///documents/deck-images/a.jpg', 'a.jpg');

  const copy = new File('file:///group', getSwiftConstant('imageDirectoryName'), 'a.jpg');
  expect(copy.textSync()).toBe('pixels');
});

test('leaves no partial image when the disk is full', async () => {
  storeFile('file:///documents/a.jpg', 'pixels');
  fileSystem.capacity = 8;

  const copy = iosWidgetHost.copyImage('file:///documents/a.jpg', 'a.jpg');

  await expect(copy).rejects.toThrow(StorageFullError);
  expect(listFileUris()).toEqual(['file:///documents/a.jpg']);
});

test('deletes an image from the App Group', async () => {
  storeFile('file:///group/widget-images/a.jpg', 'pixels');
  storeFile('file:///group/widget-images/b.jpg', 'pixels');

  await iosWidgetHost.deleteImage('a.jpg');

  expect(await iosWidgetHost.listImageFileNames()).toEqual(['b.jpg']);
});

test('rejects when the build has no App Group', async () => {
  Paths.appleSharedContainers = {};

  await expect(iosWidgetHost.listImageFileNames()).rejects.toThrow('has no container');
});

test('rejects when ExtensionStorage silently stores nothing', async () => {
  jest.spyOn(ExtensionStorage.prototype, 'set').mockImplementation();

  await expect(iosWidgetHost.writeSnapshot(buildWidgetSnapshot())).rejects.toThrow('did not store');
});

test('asks WidgetKit for a new timeline on reload', async () => {
  await iosWidgetHost.reloadWidgets();

  expect(ExtensionStorage.reloadWidget).toHaveBeenCalledTimes(1);
});

test('the Swift timeline names the Gregorian calendar and never the device’s', () => {
  expect(readSwift('DailyDrawProvider').match(/\bCalendar[.(][^\n]*/g)).toEqual([
    'Calendar(identifier: .gregorian)',
  ]);
});

test('the Swift colours are those of the table', () => {
  const colors = readSwift('TableStyle').match(/(?<=rgb: 0x)\w+/g);

  expect(Object.values(TABLE_COLORS)).toEqual(
    expect.arrayContaining(colors.map((hex) => `#${hex}`)),
  );
});

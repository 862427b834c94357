import { androidWidgetHost } from '@/infrastructure/widget/androidWidgetHost';
import { buildWidgetSnapshot } from '@test/factories/buildWidgetSnapshot';
import {
  describeDrawnWidget,
  nativeWidgetModule,
  runWidgetTask,
} from '@test/support/androidWidget';
import { resetFileSystem, storeFile } from '@test/support/fileSystemDouble';

jest.mock('expo-file-system', () => require('@test/support/fileSystemDouble'));

const OPEN_APP = { clickAction: 'OPEN_APP', texts: ['Open Clover & Key to draw today’s cards'] };

beforeEach(async () => {
  resetFileSystem();
  jest.useFakeTimers({ now: new Date(2027, 0, 10, 10), doNotFake: ['setImmediate'] });
  await androidWidgetHost.writeSnapshot(buildWidgetSnapshot());
});

test('draws the date, the names and the images of today’s cards', async () => {
  const { texts, images } = await runWidgetTask();

  expect(texts).toEqual(['SUNDAY 10 JANUARY', 'Cross', 'Rider', 'Child']);
  expect(images.map(({ image }) => image.uri)).toEqual([
    expect.stringMatching('^file:///documents/widget-images/heirloom-36-'),
    expect.stringMatching('^file:///documents/widget-images/heirloom-1-'),
    expect.stringMatching('^file:///documents/widget-images/heirloom-13-'),
  ]);
});

test('links to the draw that it shows', async () => {
  expect(await runWidgetTask()).toMatchObject({
    clickAction: 'OPEN_URI',
    clickActionData: { uri: 'cloverkey://daily/20270110' },
  });
});

test('names the date and the cards for screen readers', async () => {
  const { accessibilityLabel } = await runWidgetTask();

  expect(accessibilityLabel).toBe('Cards for Sunday 10 January: Cross, Rider, Child');
});

test.each([
  { width: 320, height: 180, imageWidth: 81, imageHeight: 113 },
  { width: 180, height: 400, imageWidth: 42, imageHeight: 59 },
  { width: 0, height: 0, imageWidth: 30, imageHeight: 42 },
])('fits 5:7 cards into $width by $height dp', async ({ width, height, ...imageSize }) => {
  const { images } = await runWidgetTask({ widgetAction: 'WIDGET_RESIZED', width, height });

  expect(images[0]).toMatchObject(imageSize);
});

test('asks to open the app past the end of the snapshot', async () => {
  jest.setSystemTime(new Date(2027, 0, 11));

  expect(await runWidgetTask()).toMatchObject(OPEN_APP);
});

test('asks to open the app before the first snapshot', async () => {
  resetFileSystem();

  expect(await runWidgetTask({ widgetAction: 'WIDGET_ADDED' })).toMatchObject(OPEN_APP);
});

test('asks to open the app when the snapshot is corrupt', async () => {
  storeFile('file:///documents/widget-snapshot.json', '{"cardsBy');

  expect(await runWidgetTask()).toMatchObject(OPEN_APP);
});

test('draws nothing for a widget that was removed', async () => {
  expect(await runWidgetTask({ widgetAction: 'WIDGET_DELETED' })).toBeNull();
});

test('redraws the widgets on the Home Screen on reload', async () => {
  const drawCall = new Promise((resolve) =>
    nativeWidgetModule.drawWidgetById.mockImplementationOnce(resolve),
  );

  await androidWidgetHost.reloadWidgets();
  await drawCall;

  expect(nativeWidgetModule.getWidgetInfo).toHaveBeenLastCalledWith('DailyDraw');
  expect(describeDrawnWidget().texts).toContain('Cross');
});

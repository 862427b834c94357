import { pressButton, renderApp, screen } from '@test/support/renderApp';

const mockLoadedModules = new Set<string>();

function mockRecordLoad(name: string) {
  mockLoadedModules.add(name);
  return jest.requireActual(name);
}

jest.mock('@assets/content/combinations.json', () =>
  mockRecordLoad('@assets/content/combinations.json'),
);
jest.mock('@assets/content/houses.json', () => mockRecordLoad('@assets/content/houses.json'));
jest.mock('@assets/content/lessons.json', () => mockRecordLoad('@assets/content/lessons.json'));
jest.mock('@assets/content/licenses.json', () => mockRecordLoad('@assets/content/licenses.json'));
jest.mock('@shopify/react-native-skia', () => mockRecordLoad('@shopify/react-native-skia'));
jest.mock('fflate', () => mockRecordLoad('fflate'));
jest.mock('zod', () => mockRecordLoad('zod'));

// These need their native modules at import.
jest.mock('expo-media-library', () => ({}));
jest.mock('expo-sqlite', () => ({}));

test('the content and libraries that Home does not use load only when a screen needs them', async () => {
  require('@/infrastructure/createDeviceServices');
  await renderApp('/');
  const modulesAtHome = [...mockLoadedModules];

  await pressButton(/Course/);

  expect(screen.queryByText('Something went wrong')).toBeNull();
  expect(modulesAtHome).toEqual([]);
  expect([...mockLoadedModules]).toContain('@assets/content/lessons.json');
});

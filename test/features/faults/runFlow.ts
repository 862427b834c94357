import { buildLibrary } from '@test/factories/buildLibrary';
import { createFakeServices } from '@test/fakes/createFakeServices';
import { createSqlJsDatabase } from '@test/support/createSqlJsDatabase';
import { readDeviceState, storeFixturesWithImages } from '@test/support/deviceState';
import { loadExportImages } from '@test/support/exportView';
import { injectFaults } from '@test/support/injectFaults';
import { listIntegrityErrors } from '@test/support/listIntegrityErrors';
import { flushUpdates, pressButton, renderApp, screen } from '@test/support/renderApp';

import type { Flow } from './flows';

/** Longer than a toast and a deal. */
const SETTLE_MS = 3000;

/** Performs `flow` on SQLite. After `fault` occurs, the user follows the screen's way forward. */
export async function runFlow(flow: Flow, fault = null) {
  const device = await createDeviceWithLibrary();
  const { services, setFault, getFailedOperation, getOperationCounts } = injectFaults(device);
  await renderApp(flow.url, services);
  setFault(fault);

  const snapshots = [await readSnapshot(device)];
  let failure = null;
  for (const [stepIndex, step] of flow.steps.entries()) {
    await step(services);
    await flushUpdates(SETTLE_MS);
    if (!failure && getFailedOperation()) {
      failure = {
        label: `${getFailedOperation()} in step ${stepIndex + 1}`,
        stepIndex,
        snapshot: await readSnapshot(device),
        isReported: hasRetryButton() || hasAlert(),
      };
      if (failure.isReported) await recoverFromError(flow, services);
    }
    snapshots.push(await readSnapshot(device));
  }

  const isLoading = screen.queryAllByLabelText('Loading').length > 0;
  const texts = screen.queryAllByText(/./).map(({ props }) => String(props.children));
  screen.unmount();
  return { device, snapshots, failure, texts, isLoading, operationCounts: getOperationCounts() };
}

/** Returns the stored values and the integrity errors that a new launch leaves. */
export async function restartApp(device) {
  await renderApp('/', device);
  screen.unmount();
  return { snapshot: await readSnapshot(device), errors: await listIntegrityErrors(device) };
}

async function createDeviceWithLibrary() {
  const device = { ...createFakeServices(), database: createSqlJsDatabase() };
  const library = buildLibrary();
  const settings = { ...library.settings, rightsAcknowledged: true, widgetDeckId: 'deck-1' };
  await storeFixturesWithImages(device, { ...library, settings });
  return device;
}

function hasRetryButton() {
  return screen.queryByRole('button', { name: 'Retry' }) !== null;
}

/** A banner is not one accessible element, so a query by role does not find it. */
function hasAlert() {
  return screen.UNSAFE_queryAllByProps({ role: 'alert' }).length > 0;
}

async function recoverFromError(flow: Flow, services) {
  await (hasRetryButton() ? pressButton('Retry') : flow.recover(services));
  if (screen.queryByTestId('export-view', { includeHiddenElements: true })) {
    await loadExportImages();
  }
  await flushUpdates(SETTLE_MS);
}

/**
 * Returns each stored record and deck slot as JSON. A retry generates new ids, so those are
 * masked, and an image is represented by its content.
 */
async function readSnapshot(device): Promise<string[]> {
  const { files, settings, decks, ...recordsByTable } = await readDeviceState(device);
  const slots = decks.flatMap(({ id, imagesBySlot }) =>
    Object.entries(imagesBySlot).map(([slot, { fileName }]) => [id, slot, files[fileName]]),
  );
  const records = [
    ...Object.entries(settings),
    ...decks.map(({ id, name }) => ({ id, name })),
    ...slots,
    ...Object.values(recordsByTable).flat(),
  ];
  return records.map((record) => JSON.stringify(record).replace(/\bid-\d+/g, 'new-id')).sort();
}

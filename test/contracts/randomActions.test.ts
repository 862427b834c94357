import fc from 'fast-check';

import { BUILT_IN_SPREADS } from '@/content/spreads';
import { createDeck, deleteDeck } from '@/domain/decks/deckRecords';
import { deleteOrphanedImages } from '@/domain/decks/imageFiles';
import { importPhotos } from '@/domain/decks/importPhotos';
import { clearSlot, swapSlots } from '@/domain/decks/slotImages';
import { createReading } from '@/domain/readings/createReading';
import { placeCard } from '@/domain/readings/placeCard';
import { buildCustomSpread } from '@test/factories/buildCustomSpread';
import { buildLibrary } from '@test/factories/buildLibrary';
import { buildPickedPhoto } from '@test/factories/buildPickedPhoto';
import { createFakeServices } from '@test/fakes/createFakeServices';
import { createDevice, restoreArchive, writeArchive } from '@test/support/backupArchives';
import { readDeviceState } from '@test/support/deviceState';
import { injectFaults } from '@test/support/injectFaults';
import { listIntegrityErrors } from '@test/support/listIntegrityErrors';

const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 40 };
const IMPORT_OBSERVER = { isCancelled: () => false, onOutcome: () => undefined };

function dealReading({ database, random }, { deck, spread, number }, isManual = false) {
  const setup = {
    id: random.createId(),
    deckId: deck.id,
    spread,
    question: '',
    clientName: '',
    mode: isManual ? 'manual' : 'shuffle',
    significator: null,
  };
  const shuffle = isManual ? null : { seed: random.createSeed(), passes: number, cut: true };
  return database.runInTransaction(({ readings }) =>
    readings.save(createReading(setup, shuffle, 1)),
  );
}

/** Each action makes the calls that its screen makes. `target` holds what the user tapped. */
const ACTIONS = {
  dealReading,
  startManualReading: (services, target) => dealReading(services, target, true),
  async pickCard({ database }, { reading, slot, number }) {
    if (reading?.mode !== 'manual') return;
    const index = slot % reading.spread.positions.length;
    const placements = placeCard(reading.placements, index, number);
    await database.runInTransaction(({ readings }) => readings.save({ ...reading, placements }));
  },
  deleteReading: ({ database }, { reading }) =>
    reading && database.runInTransaction(({ readings }) => readings.delete(reading.id)),
  createSpread: ({ database, random }) =>
    database.runInTransaction(({ spreads }) =>
      spreads.save(buildCustomSpread({ id: random.createId() })),
    ),
  deleteSpread: ({ database }, { spread, includesReadings }) =>
    !spread.builtIn &&
    database.runInTransaction(async ({ readings, spreads }) => {
      if (includesReadings) await readings.deleteDependents({ spreadId: spread.id });
      await spreads.delete(spread.id);
    }),
  createDeck: (services) => createDeck(services, 'Attic find'),
  importPhotos(services, { deck, slot, number }) {
    const target = { deckId: deck.id, slots: [slot, number] };
    const photos = target.slots.map(() => buildPickedPhoto(`${services.random.createId()}.jpg`));
    return importPhotos(services, { target, photos }, IMPORT_OBSERVER);
  },
  swapSlots: (services, { deck, slot, number }) =>
    swapSlots(services, { deckId: deck.id, slot }, number),
  clearSlot: (services, { deck, slot }) => clearSlot(services, { deckId: deck.id, slot }),
  chooseDeck: ({ database }, { deck }) =>
    database.runInTransaction(({ settings }) =>
      settings.update({ defaultDeckId: deck.id, widgetDeckId: deck.id }, 2),
    ),
  moveReadings: ({ database }, { deck }) =>
    database.runInTransaction(({ readings }) => readings.moveToDeck(deck.id, 'carnival', 2)),
  deleteDeck: (services, { deck, includesReadings }) =>
    deleteDeck(services, deck.id, { includesReadings }),
  async makeBackup(services, { backups }) {
    backups.push(await writeArchive(services));
  },
  restoreBackup: (services, { backups, number }) =>
    restoreArchive(services, backups[number % backups.length]),
  async resetAllData({ database, imageStorage }) {
    await database.reset();
    await imageStorage.deleteAll();
  },
};

/** The rejections that an action is allowed: a fault, a record in use, and a built-in deck. */
const EXPECTED_ERROR = /Injected fault|FOREIGN KEY|No custom deck/;

function createStepsArbitrary(fault) {
  // The ranges are small, so that actions often meet on one record, slot or card.
  const step = fc.record({
    actionName: fc.constantFrom(...Object.keys(ACTIONS)),
    recordIndex: fc.nat(5),
    slot: fc.nat(3),
    number: fc.integer({ min: 1, max: 4 }),
    includesReadings: fc.boolean(),
    fault: fc.option(fault, { freq: 2 }),
  });
  return fc.array(step, { minLength: 10, maxLength: 25 });
}

async function createSession() {
  const device = { ...createFakeServices(), ...(await createDevice(buildLibrary())) };
  const { services, setFault } = injectFaults(device);
  const backups = [await writeArchive(device)];

  async function performStep({ actionName, recordIndex, fault, ...parameters }) {
    const { decks, spreads, readings } = await readDeviceState(device);
    const selectRecord = (records) => records[recordIndex % records.length];
    const target = {
      ...parameters,
      backups,
      deck: selectRecord(decks) ?? { id: 'heirloom' },
      spread: selectRecord([...spreads, BUILT_IN_SPREADS[0]]),
      reading: selectRecord(readings),
    };
    setFault(fault);
    try {
      await ACTIONS[actionName](services, target);
      return { hasFailed: false };
    } catch (error) {
      expect(String(error)).toMatch(EXPECTED_ERROR);
      return { hasFailed: true };
    }
  }

  return { device, performStep };
}

test('no action or failure leaves damage that the next launch does not clear', async () => {
  const fault = fc.record({
    kind: fc.constantFrom('read', 'write', 'deletion'),
    index: fc.nat(4),
    isFatal: fc.boolean(),
  });

  await fc.assert(
    fc.asyncProperty(createStepsArbitrary(fault), async (steps) => {
      const { device, performStep } = await createSession();
      for (const step of steps) {
        await performStep(step);
        if (step.fault) await deleteOrphanedImages(device);

        expect(await listIntegrityErrors(device)).toEqual([]);
      }
    }),
    PROPERTY_OPTIONS,
  );
});

test('a failed action changes no row and no file', async () => {
  // An import commits each photo, and a reset deletes files after rows, so both can stop part-way.
  const isAtomic = ({ actionName }) => !['importPhotos', 'resetAllData'].includes(actionName);
  const fault = fc.record({ kind: fc.constantFrom('read', 'write'), index: fc.nat(4) });

  await fc.assert(
    fc.asyncProperty(createStepsArbitrary(fault), async (steps) => {
      const { device, performStep } = await createSession();
      for (const step of steps) {
        const stateBefore = await readDeviceState(device);

        const { hasFailed } = await performStep(step);

        if (hasFailed && isAtomic(step)) expect(await readDeviceState(device)).toEqual(stateBefore);
      }
    }),
    PROPERTY_OPTIONS,
  );
});

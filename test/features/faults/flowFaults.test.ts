import { listIntegrityErrors } from '@test/support/listIntegrityErrors';

import { DATA_FLOWS, DECK_FLOWS, READING_FLOWS, STUDY_FLOWS } from './flows';
import { restartApp, runFlow } from './runFlow';

describe.each([...READING_FLOWS, ...DECK_FLOWS, ...STUDY_FLOWS, ...DATA_FLOWS])('$name', (flow) => {
  /** The run without a fault, which every other run is compared with. */
  let baseline;
  const runsByKind = { write: [], read: [] };

  beforeAll(async () => {
    baseline = await runFlow(flow);
    for (const [kind, runs] of Object.entries(runsByKind)) {
      for (let index = 0; index < baseline.operationCounts[kind]; index++) {
        runs.push(await runFlow(flow, { kind, index }));
      }
    }
  });

  const listFaultyRuns = () => [...runsByKind.write, ...runsByKind.read];

  test('each failed write shows an error', () => {
    const silentRuns = runsByKind.write.filter(({ failure }) => !failure.isReported);

    expect(runsByKind.write).not.toHaveLength(0);
    expect(silentRuns.map(({ failure }) => failure.label)).toEqual([]);
  });

  test('no failure loses a record that the step should keep', () => {
    for (const { failure } of listFaultyRuns()) {
      const [recordsBefore, recordsAfter] = baseline.snapshots.slice(failure.stepIndex);
      const lostRecords = recordsBefore.filter(
        (record) => recordsAfter.includes(record) && !failure.snapshot.includes(record),
      );

      expect([failure.label, lostRecords]).toEqual([failure.label, []]);
    }
  });

  test('recovering from each failure stores the same data as a run without one', () => {
    for (const { failure, snapshots } of listFaultyRuns()) {
      expect([failure.label, snapshots.at(-1)]).toEqual([failure.label, baseline.snapshots.at(-1)]);
    }
  });

  test('recovering from each failure ends on the same, fully loaded screen', () => {
    for (const { failure, texts, isLoading } of listFaultyRuns()) {
      expect([failure.label, texts, isLoading]).toEqual([failure.label, baseline.texts, false]);
    }
  });

  test('no failure leaves a dangling reference or an orphan file', async () => {
    for (const { failure, device } of listFaultyRuns()) {
      expect([failure.label, await listIntegrityErrors(device)]).toEqual([failure.label, []]);
    }
  });

  test('a restart after each step keeps what was stored, intact', async () => {
    const { snapshots } = baseline;
    for (let stepCount = 1; stepCount <= flow.steps.length; stepCount++) {
      // After a step that stores nothing, a restart finds what it found before that step.
      if (String(snapshots[stepCount]) === String(snapshots[stepCount - 1])) continue;
      const { device } = await runFlow({ ...flow, steps: flow.steps.slice(0, stepCount) });

      expect([stepCount, await restartApp(device)]).toEqual([
        stepCount,
        { snapshot: snapshots[stepCount], errors: [] },
      ]);
    }
  });
});

import './frame.css';

import { useState } from 'react';

import {
  FAULT_LABELS,
  getSimulatedDate,
  isFaultEnabled,
  setFaultEnabled,
  setSimulatedDate,
  type Fault,
} from '../faults';
import { storeSampleReadings } from '../sample-data/storeSampleReadings';
import { createPreviewDatabase } from '../stand-ins/createPreviewDatabase';
import { simulatedClock } from '../stand-ins/simulatedClock';
import { WidgetPreview } from '../widget/WidgetPreview';

const MIN_FRAME_WINDOW_WIDTH = 1000;
const PORTRAIT_SIZE = { width: 390, height: 844 };
const LANDSCAPE_SIZE = { width: 844, height: 390 };

export function shouldShowPhoneFrame(): boolean {
  return window.self === window.top && window.innerWidth >= MIN_FRAME_WINDOW_WIDTH;
}

/** Shows the app in an iframe, so that it measures a phone-sized window. */
export function PhoneFrame() {
  const [isLandscape, setIsLandscape] = useState(false);
  const [launchCount, setLaunchCount] = useState(0);
  const [launchUrl, setLaunchUrl] = useState(window.location.href);

  function restartApp(url = window.location.href) {
    setLaunchUrl(url);
    setLaunchCount(launchCount + 1);
  }

  async function addSampleReadings() {
    try {
      await storeSampleReadings(createPreviewDatabase(), simulatedClock.getNow());
      restartApp();
    } catch (error) {
      window.alert(`The sample readings were not stored. ${error}`);
    }
  }

  return (
    <main className="preview">
      <iframe
        key={launchCount}
        title="Clover & Key"
        src={launchUrl}
        allow="camera"
        style={isLandscape ? LANDSCAPE_SIZE : PORTRAIT_SIZE}
      />
      <aside>
        <h1>Clover &amp; Key</h1>
        <p>A browser preview of the phone app. Its data stays in this browser.</p>
        <button onClick={() => setIsLandscape(!isLandscape)}>Rotate the phone</button>
        <button onClick={() => restartApp()}>Restart the app</button>
        <button onClick={addSampleReadings}>Add sample readings</button>

        <h2>Home Screen widget</h2>
        <WidgetPreview onOpen={restartApp} />

        <h2>Simulate</h2>
        {(Object.keys(FAULT_LABELS) as Fault[]).map((fault) => (
          <label key={fault}>
            <input
              type="checkbox"
              defaultChecked={isFaultEnabled(fault)}
              onChange={(event) => setFaultEnabled(fault, event.target.checked)}
            />
            {FAULT_LABELS[fault]}
          </label>
        ))}
        <label>
          Date
          <input
            type="date"
            defaultValue={getSimulatedDate()}
            onChange={(event) => {
              setSimulatedDate(event.target.value);
              restartApp();
            }}
          />
        </label>
      </aside>
    </main>
  );
}

/** Failures that the preview can simulate, with the labels of their switches. */
export const FAULT_LABELS = {
  storageFull: 'Storage is full',
  databaseUnavailable: 'The database does not open',
  readsFail: 'Database reads fail',
  readsHang: 'Database reads never finish',
  cameraDenied: 'Camera access is denied',
  cameraUnavailable: 'The camera does not start',
  photosDenied: 'Photo library access is denied',
};

export type Fault = keyof typeof FAULT_LABELS;

// localStorage is shared by the frame and the app inside it, and survives a reload.
export function isFaultEnabled(fault: Fault): boolean {
  return localStorage.getItem(`fault:${fault}`) === 'true';
}

export function setFaultEnabled(fault: Fault, isEnabled: boolean): void {
  localStorage.setItem(`fault:${fault}`, String(isEnabled));
}

/** Returns the simulated date as YYYY-MM-DD, or an empty string for the real one. */
export function getSimulatedDate(): string {
  return localStorage.getItem('simulatedDate') ?? '';
}

export function setSimulatedDate(isoDate: string): void {
  localStorage.setItem('simulatedDate', isoDate);
}

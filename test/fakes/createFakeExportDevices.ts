export function createFakeCaptureView() {
  const release = jest.fn();
  const captureView = jest.fn(async () => ({
    readBytes: async () => new Uint8Array(Buffer.from('captured image')),
    readBase64: async () => Buffer.from('captured image').toString('base64'),
    release,
  }));
  return Object.assign(captureView, { release });
}

/** Its "PDF" is the HTML that it was given. */
export function createFakePrinter() {
  return {
    printPdf: jest.fn(async (html: string) => new Uint8Array(Buffer.from(html))),
  };
}

export function createFakePhotoSaver() {
  return { saveImage: jest.fn(async () => 'saved'), openSettings: jest.fn() };
}

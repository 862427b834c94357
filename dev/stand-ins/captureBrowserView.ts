import html2canvas from 'html2canvas';

import type { CaptureView } from '@/services/CaptureView';

// html2canvas finds a font's baseline with a 1-pixel inline image, which Tailwind makes a block.
document.head.insertAdjacentHTML('beforeend', '<style>img[width="1"] { display: inline }</style>');

/** react-native-web paints an image as a background, which html2canvas blurs, over a hidden `img`. */
function revealImages(_document: Document, view: HTMLElement) {
  for (const image of view.querySelectorAll('img')) {
    Object.assign(image.style, { opacity: '1', zIndex: '0' });
  }
}

export const captureBrowserView: CaptureView = async (ref, { format }) => {
  const view: unknown = ref.current;
  if (!(view instanceof HTMLElement)) throw new Error('The view to capture is not mounted.');
  const canvas = await html2canvas(view, { logging: false, onclone: revealImages });
  const dataUri = canvas.toDataURL(format === 'png' ? 'image/png' : 'image/jpeg', 0.9);
  return {
    readBytes: async () => new Uint8Array(await (await fetch(dataUri)).arrayBuffer()),
    readBase64: async () => dataUri.slice(dataUri.indexOf(',') + 1),
    release: () => undefined,
  };
};

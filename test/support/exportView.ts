import { fireEvent, screen, within } from '@testing-library/react-native';
import { Image } from 'react-native';

import { flushUpdates } from './renderApp';

const FRAME_MS = 20;

export function getExportView() {
  return screen.getByTestId('export-view', { includeHiddenElements: true });
}

export function getExportTexts(): string[] {
  return within(getExportView())
    .getAllByText(/./, { includeHiddenElements: true })
    .map((text) => String(text.props.children));
}

export function getExportImages() {
  return getExportView().findAllByType(Image);
}

/** Sends the native `load` event, which lets an export continue once every image has sent it. */
export async function loadExportImages(images = getExportImages()) {
  for (const image of images) fireEvent(image, 'load');
  await flushUpdates(FRAME_MS);
}

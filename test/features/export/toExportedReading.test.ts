import { toExportedReading } from '@/features/export/services/toExportedReading';
import { buildReading } from '@test/factories/buildReading';

test('copies only what a client may see', () => {
  const reading = buildReading({
    spreadId: 'single-card',
    question: ' What next? ',
    clientName: 'Anna',
    notes: 'Good news.',
    privateNotes: 'She seemed anxious.',
    createdAt: 1000,
  });

  expect(toExportedReading(reading, 'Marie')).toStrictEqual({
    title: 'Single Card',
    createdAt: 1000,
    clientName: 'Anna',
    readerName: 'Marie',
    question: 'What next?',
    notes: 'Good news.',
    cards: [{ x: 0, y: 0, cardNumber: 26, cardName: 'Book', label: 'Theme' }],
  });
});

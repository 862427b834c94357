import combinations from '@assets/content/combinations.json';

const TEXTS_BY_SUBJECT: Record<string, Record<string, string>> = combinations;

/** Order matters: the first card is the subject, and the second describes it. */
export function getCombinationText(subjectCardNumber: number, modifierCardNumber: number): string {
  const text = TEXTS_BY_SUBJECT[subjectCardNumber]?.[modifierCardNumber];
  if (!text) {
    throw new RangeError(
      `No combination for cards ${subjectCardNumber} and ${modifierCardNumber}.`,
    );
  }
  return text;
}

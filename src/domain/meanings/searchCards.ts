import type { Card } from '@/domain/entities/Card';
import type { CardNote } from '@/domain/entities/CardNote';
import { getItemAt } from '@/domain/getItemAt';
import { normalizeSearchText } from '@/domain/text/normalizeSearchText';

/** From the strongest match to the weakest. `exact` is the card's number or its whole name. */
const MATCH_FIELDS = ['exact', 'name', 'aliases', 'keywords', 'note'] as const;
export type MatchField = (typeof MATCH_FIELDS)[number];

interface SearchEntry {
  card: Card;
  normalizedTexts: Record<Exclude<MatchField, 'exact'>, string>;
}

export interface CardMatch {
  card: Card;
  /** The weakest field that was needed to match every term of the query. */
  field: MatchField;
}

export function createSearchIndex(cards: Card[], notes: CardNote[]): SearchEntry[] {
  return cards.map((card) => {
    const note = notes.find(({ cardNumber }) => cardNumber === card.number);
    return {
      card,
      normalizedTexts: {
        name: normalizeSearchText(card.name),
        aliases: normalizeSearchText(card.aliases.join(' ')),
        keywords: normalizeSearchText([...card.keywords, ...(note?.keywords ?? [])].join(' ')),
        note: normalizeSearchText(note?.text ?? ''),
      },
    };
  });
}

/** Returns the cards that match every term of `query`, strongest first. A blank query matches all. */
export function searchCards(searchIndex: SearchEntry[], query: string): CardMatch[] {
  const terms = normalizeSearchText(query)
    .split(/[ ,#]+/)
    .filter(Boolean);
  return searchIndex
    .flatMap((entry) => {
      const ranks = terms.map((term) =>
        MATCH_FIELDS.findIndex((field) => isMatch(entry, field, term)),
      );
      return ranks.includes(-1) ? [] : [{ card: entry.card, rank: Math.max(0, ...ranks) }];
    })
    .sort((left, right) => left.rank - right.rank || left.card.number - right.card.number)
    .map(({ card, rank }) => ({ card, field: getItemAt(MATCH_FIELDS, rank) }));
}

function isMatch({ card, normalizedTexts }: SearchEntry, field: MatchField, term: string): boolean {
  if (field === 'exact') return Number(term) === card.number || term === normalizedTexts.name;
  return normalizedTexts[field].includes(term);
}

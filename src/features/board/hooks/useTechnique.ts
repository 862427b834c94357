import { useCallback, useState } from 'react';

import type { Reading } from '@/domain/entities/Reading';
import type { TechniqueId } from '@/domain/entities/Spread';
import { EMPTY_RESULT } from '@/domain/techniques/TechniqueResult';
import {
  applyTechnique,
  listSupportedTechniques,
  TECHNIQUES,
} from '@/domain/techniques/techniques';

export type TechniqueState = ReturnType<typeof useTechnique>;

/** Holds the active technique and the card that it starts from. A null id lists the cards. */
export function useTechnique({ spread, placements, significator }: Reading) {
  const [techniqueId, setTechniqueId] = useState<TechniqueId | null>(null);
  const [chosenIndex, setChosenIndex] = useState<number | null>(null);
  const [chosenOption, setChosenOption] = useState<string>();

  const technique = techniqueId && TECHNIQUES[techniqueId];
  const isOriginOptional = technique?.origin === 'optional';
  const option = chosenOption ?? technique?.options?.[0];
  const significatorIndex = placements.findIndex((cardNumber) => cardNumber === significator);
  const defaultIndex = isOriginOptional || significatorIndex === -1 ? null : significatorIndex;

  const result = techniqueId
    ? applyTechnique(techniqueId, {
        layoutType: spread.layoutType,
        cells: spread.positions,
        placements,
        significator,
        originIndex: chosenIndex ?? defaultIndex,
        option,
      })
    : EMPTY_RESULT;

  function selectTechnique(selectedId: TechniqueId | null) {
    setTechniqueId(selectedId);
    setChosenOption(undefined);
    // The chosen card carries over to the next technique, unless that one starts without a card.
    if (selectedId && TECHNIQUES[selectedId].origin === 'optional') setChosenIndex(null);
  }

  const chooseCard = useCallback(
    (index: number) =>
      setChosenIndex((current) => (isOriginOptional && current === index ? null : index)),
    [isOriginOptional],
  );

  return {
    availableIds: listSupportedTechniques(spread.layoutType, placements.length).filter((id) =>
      spread.allowedTechniques.includes(id),
    ),
    techniqueId,
    option,
    result,
    showsHouses: technique?.showsHouses ?? false,
    acceptsCard: isOriginOptional || technique?.origin === 'required',
    selectTechnique,
    selectOption: setChosenOption,
    chooseCard,
  };
}

import { getItemAt } from '@/domain/getItemAt';
import houses from '@assets/content/houses.json';

const HOUSE_TEXTS = Object.values(houses);

export function getHouseText(houseNumber: number): string {
  return getItemAt(HOUSE_TEXTS, houseNumber - 1);
}

export interface CardNote {
  cardNumber: number;
  text: string;
  keywords: string[];
  updatedAt: number;
}

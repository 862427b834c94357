export interface SavedPair {
  id: string;
  subjectCardNumber: number;
  modifierCardNumber: number;
  createdAt: number;
  updatedAt: number;
}

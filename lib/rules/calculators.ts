export const CALCULATORS = [
  'volume',
  'bakingSoda',
  'salt',
  'waterChange',
  'freeAmmonia',
] as const;
export type Calculator = (typeof CALCULATORS)[number];

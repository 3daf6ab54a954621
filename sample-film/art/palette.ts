/** It is also the film's palette in the app. */
export const PALETTE = {
  Line: '#20204A',
  Frog: '#A4D660',
  Spots: '#74B552',
  Belly: '#F8F0C4',
  Scarf: '#F2574B',
  Blush: '#FF9C8A',
  Mouth: '#6B2350',
  Shade: '#7C86D8',
  Light: '#FFE66B',
  'Lily pad': '#3BA58B',
  Reeds: '#1F2457',
  White: '#FFFDF4',
} as const;

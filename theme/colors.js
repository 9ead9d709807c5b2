export const SCHEMES = {
  light: {
    page: '#FFFFFF',
    card: '#F5F5F5',
    row: '#FFFFFF',
    border: '#E5E5E5',
    text: '#000000',
    secondary: '#666666',
    caution: '#C62828',
    check: '#8F5200',
    good: '#2E7D32',
    frost: '#FFFFFFB8',
    scrim: '#00000052',
  },
  dark: {
    page: '#000000',
    card: '#1C1C1E',
    row: '#2A2A2D',
    border: '#2C2C2E',
    text: '#FFFFFF',
    secondary: '#999999',
    caution: '#FF6961',
    check: '#FFB340',
    good: '#4CAF50',
    frost: '#000000B8',
    scrim: '#3A3A3C80',
  },
};

export const FRUITS = {
  bilberry: { light: '#0062CC', dark: '#409CFF', tile: '#0062CC' },
  lime: { light: '#3B7200', dark: '#9BD63C', tile: '#58A700' },
  mango: { light: '#A64D00', dark: '#FFA63D', tile: '#F27D00' },
  grape: { light: '#7239C2', dark: '#BF95FF', tile: '#7F45D6' },
  dragonFruit: { light: '#BD1461', dark: '#FF7AB2', tile: '#E0287C' },
};

/** What a status tone tints its cards and bars with: brighter than its text may be. */
export const STATUS_FILLS = { caution: '#FF453A', check: '#FF9F0A', good: '#34C759' };

/** Fills for tiles, bars and the ring. They are too pale to be used for text. */
export const NUTRIENT_LOOK = {
  kcal: { color: '#FF4500', icon: 'fire' },
  proteinG: { color: '#3CB371', icon: 'arm-flex' },
  carbsG: { color: '#FFA500', icon: 'corn' },
  fatG: { color: '#6495ED', icon: 'water' },
  fiberG: { color: '#9370DB' },
  sodiumMg: { color: '#20B2AA' },
};

export const SLOT_LOOK = {
  breakfast: { color: '#F59E0B', icon: 'coffee' },
  lunch: { color: '#2FA36B', icon: 'bowl-mix' },
  dinner: { color: '#5B6EE1', icon: 'silverware-fork-knife' },
  snack: { color: '#E5568C', icon: 'food-apple' },
};

/** The same in light and dark: icons on tiles, the camera, and a QR code that must scan. */
export const WHITE = '#FFFFFF';
export const BLACK = '#000000';
export const FAILED_TILE = '#77777C';
export const PHOTO_SHADE = '#00000059';
export const TILE_SHEEN = ['#FFFFFF00', '#FFFFFF59'];

export const TINT = { wash: 0.08, badge: 0.12, track: 0.25, outline: 0.35 };

export function tint(color, opacity) {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

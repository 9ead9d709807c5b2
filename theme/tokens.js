export const SPACE = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, gutter: 16 };

export const RADIUS = {
  badge: 8,
  chip: 15,
  button: 16,
  card: 20,
  photo: 24,
  dialog: 30,
  sheet: 45,
  round: 999,
};

export const SIZE = {
  border: 1,
  thickBorder: 2,
  thinBar: 6,
  bar: 10,
  smallIcon: 16,
  icon: 22,
  tabIcon: 26,
  largeIcon: 56,
  smallTile: 32,
  tile: 40,
  touch: 44,
  button: 56,
  thumbnail: 60,
  largeTile: 64,
  tabBar: 58,
  shutter: 76,
  field: 104,
  wideField: 136,
  fullField: 280,
  textBox: 124,
  shelfCard: 150,
  ring: 136,
  ringStroke: 14,
  photo: 210,
  qrCode: 208,
};

export const FONT = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

// Line heights leave room for the marks above and below Arabic and Devanagari letters.
export const TYPE = {
  title: { fontFamily: FONT.bold, fontSize: 28, lineHeight: 38 },
  value: { fontFamily: FONT.bold, fontSize: 24, lineHeight: 32 },
  section: { fontFamily: FONT.semibold, fontSize: 20, lineHeight: 28 },
  row: { fontFamily: FONT.semibold, fontSize: 18, lineHeight: 25 },
  input: { fontFamily: FONT.regular, fontSize: 18 },
  strong: { fontFamily: FONT.semibold, fontSize: 16, lineHeight: 23 },
  body: { fontFamily: FONT.regular, fontSize: 16, lineHeight: 23 },
  label: { fontFamily: FONT.semibold, fontSize: 14, lineHeight: 20 },
  note: { fontFamily: FONT.regular, fontSize: 14, lineHeight: 20 },
  badge: { fontFamily: FONT.semibold, fontSize: 12, lineHeight: 17 },
  tab: { fontFamily: FONT.semibold, fontSize: 11, lineHeight: 16 },
};

/** How far the system's text size may enlarge text: running text, and text in a fixed shape. */
export const TEXT_GROWTH = { free: 2, bounded: 1.3 };

export const BLUR = { sheet: 10, veil: 30, chip: 50 };

export const MOTION = {
  standard: 300,
  press: 100,
  stagger: 60,
  fill: 800,
  float: 3200,
  notice: 6000,
  pressScale: 0.95,
  rise: 16,
};

export const DISABLED_OPACITY = 0.4;

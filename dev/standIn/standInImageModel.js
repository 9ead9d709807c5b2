import { PNG } from 'pngjs';
import { seededRandom } from './seededRandom.js';

const SIZE = 640;
const CENTRE = { x: SIZE / 2, y: SIZE / 2 };

const BLACK = [0, 0, 0];
const WHITE = [255, 255, 255];
const CHINA = [250, 248, 243];
const HERB = [52, 110, 52];
const CLOTHS = [
  [196, 214, 206],
  [226, 205, 180],
  [186, 200, 222],
  [228, 196, 190],
  [206, 198, 222],
];
const GRAINS = [
  [240, 226, 190],
  [236, 200, 110],
  [206, 170, 120],
];
const MAINS = [
  [226, 122, 80],
  [168, 100, 58],
  [206, 72, 54],
  [232, 158, 58],
];
const GREENS = [
  [104, 160, 72],
  [70, 132, 72],
  [148, 184, 84],
];
const HEAPS = [
  { colours: GRAINS, pieces: 420, radius: 8 },
  { colours: GREENS, pieces: 60, radius: 17 },
  { colours: MAINS, pieces: 22, radius: 27 },
];
const HEAP_RADIUS = 76;
const HEAP_DISTANCE = 88;
const HERB_FLECKS = 36;

function moved({ x, y }, turns, distance) {
  const angle = 2 * Math.PI * turns;
  return { x: x + distance * Math.cos(angle), y: y + distance * Math.sin(angle) };
}

/** Paints a disc whose edge fades over `blur` pixels. It must lie inside the picture. */
function paintDisc(png, centre, radius, colour, { opacity = 1, blur = 1 } = {}) {
  for (let y = Math.floor(centre.y - radius); y <= centre.y + radius; y += 1) {
    for (let x = Math.floor(centre.x - radius); x <= centre.x + radius; x += 1) {
      const depth = (radius - Math.hypot(x - centre.x, y - centre.y)) / blur;
      const cover = opacity * Math.min(1, Math.max(0, depth));
      colour.forEach((value, channel) => {
        const at = 4 * (y * SIZE + x) + channel;
        png.data[at] = Math.round(png.data[at] + (value - png.data[at]) * cover);
      });
    }
  }
}

function paintPlate(png) {
  paintDisc(png, moved(CENTRE, 0.17, 16), 284, BLACK, { opacity: 0.25, blur: 36 });
  paintDisc(png, CENTRE, 264, CHINA);
  paintDisc(png, CENTRE, 212, BLACK, { opacity: 0.07, blur: 3 });
  paintDisc(png, moved(CENTRE, 0.17, 5), 208, CHINA, { blur: 14 });
}

function paintPiece(png, centre, radius, colour) {
  paintDisc(png, moved(centre, 0.17, 3), radius + 3, BLACK, { opacity: 0.16, blur: 6 });
  paintDisc(png, centre, radius, colour);
  const shine = { opacity: 0.22, blur: radius / 2 };
  paintDisc(png, moved(centre, 0.67, radius / 3), radius * 0.6, WHITE, shine);
}

function drawPlate(random) {
  const anyOf = (list) => list[Math.floor(random() * list.length)];
  const anywhereNear = (point, reach) => moved(point, random(), reach * Math.sqrt(random()));
  const png = new PNG({ width: SIZE, height: SIZE });
  png.data.fill(Buffer.from([...anyOf(CLOTHS), 255]));
  paintPlate(png);

  const firstTurn = random();
  for (const [index, { colours, pieces, radius }] of HEAPS.entries()) {
    const heap = moved(CENTRE, firstTurn + index / HEAPS.length, HEAP_DISTANCE);
    const colour = anyOf(colours);
    for (let piece = 0; piece < pieces; piece += 1) {
      const shade = 0.9 + 0.15 * random();
      const shaded = colour.map((value) => value * shade);
      paintPiece(png, anywhereNear(heap, HEAP_RADIUS), radius * (0.75 + random() / 2), shaded);
    }
  }
  for (let fleck = 0; fleck < HERB_FLECKS; fleck += 1) {
    paintDisc(png, anywhereNear(CENTRE, HEAP_DISTANCE + HEAP_RADIUS), 3, HERB);
  }
  return png;
}

/** Draws a plate of food seen from above. The same prompt always gives the same plate. */
export const standInImageModel = {
  draw: async (prompt) => PNG.sync.write(drawPlate(seededRandom(prompt))),
};

const GREY_SQUARE =
  '/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDAAEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEB' +
  'AQEBAQEBAQEBAQEBAQEBAQEBAQEBAQH/wAALCAAIAAgBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAAAP/EABQQAQAA' +
  'AAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AP//Z';
const START_OF_FRAME = Buffer.from([0xff, 0xc0]);

/** A grey 8 by 8 JPEG in base64. Its header can claim another width, and it can be padded. */
export function aJpeg({ width = 8, bytes } = {}) {
  const jpeg = Buffer.from(GREY_SQUARE, 'base64');
  jpeg.writeUInt16BE(width, jpeg.indexOf(START_OF_FRAME) + 7);
  return Buffer.concat([jpeg], bytes).toString('base64');
}

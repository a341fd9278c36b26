import {toHex} from '@exodus/bytes/hex.js';
import {convertToTwips} from '../styles/page_layout';
import {escapeRtf, joinControlWords} from './formatting';

const BLIP_WORDS = {'image/png': '\\pngblip', 'image/jpeg': '\\jpegblip'};
const ANGLE_UNITS_PER_DEGREE = 65536;

function formatShapeProperty(name, value) {
  return `{\\sp{\\sn ${name}}{\\sv ${value}}}`;
}

export function formatImage({
  image,
  description,
  unrotatedWidth,
  unrotatedHeight,
}) {
  const shapeProperties = joinControlWords([
    description && formatShapeProperty('wzDescription', escapeRtf(description)),
    image.rotation &&
      formatShapeProperty('rotation', image.rotation * ANGLE_UNITS_PER_DEGREE),
    image.isMirrored && formatShapeProperty('fFlipH', 1),
  ]);
  return joinControlWords([
    '{\\pict',
    shapeProperties && `{\\*\\picprop${shapeProperties}}`,
    BLIP_WORDS[image.mimeType],
    `\\picw${image.width}\\pich${image.height}`,
    `\\picwgoal${convertToTwips(unrotatedWidth)}`,
    `\\pichgoal${convertToTwips(unrotatedHeight)}\n`,
    toHex(image.bytesWithoutExif),
    '}',
  ]);
}

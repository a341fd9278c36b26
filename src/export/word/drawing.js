import {createXml, WORD_NAMESPACES} from './xml';

const EMUS_PER_POINT = 12700;
const ANGLE_UNITS_PER_DEGREE = 60000;

function convertToEmus(points) {
  return Math.round(points * EMUS_PER_POINT);
}

export function createDrawing({run, drawingId, relationshipId}) {
  const {image, unrotatedWidth, unrotatedHeight} = run;
  const extent = {
    cx: convertToEmus(unrotatedWidth),
    cy: convertToEmus(unrotatedHeight),
  };
  // The extent ignores rotation; the effect extent adds or removes the rest.
  const extraWidth = convertToEmus((run.width - unrotatedWidth) / 2);
  const extraHeight = convertToEmus((run.height - unrotatedHeight) / 2);
  const nonVisualAttributes = {
    id: drawingId,
    name: `Picture ${drawingId}`,
    descr: run.description,
  };
  const transform = {
    rot: image.rotation * ANGLE_UNITS_PER_DEGREE,
    flipH: image.isMirrored ? 1 : undefined,
  };

  const imageElement = createXml('pic:pic', {}, [
    createXml('pic:nvPicPr', {}, [
      createXml('pic:cNvPr', nonVisualAttributes),
      createXml('pic:cNvPicPr'),
    ]),
    createXml('pic:blipFill', {}, [
      createXml('a:blip', {'r:embed': relationshipId}),
      createXml('a:stretch', {}, [createXml('a:fillRect')]),
    ]),
    createXml('pic:spPr', {}, [
      createXml('a:xfrm', transform, [
        createXml('a:off', {x: 0, y: 0}),
        createXml('a:ext', extent),
      ]),
      createXml('a:prstGeom', {prst: 'rect'}, [createXml('a:avLst')]),
    ]),
  ]);

  return createXml('w:drawing', {}, [
    createXml('wp:inline', {distT: 0, distB: 0, distL: 0, distR: 0}, [
      createXml('wp:extent', extent),
      createXml('wp:effectExtent', {
        l: extraWidth,
        t: extraHeight,
        r: extraWidth,
        b: extraHeight,
      }),
      createXml('wp:docPr', nonVisualAttributes),
      createXml('wp:cNvGraphicFramePr', {}, [
        createXml('a:graphicFrameLocks', {noChangeAspect: 1}),
      ]),
      createXml('a:graphic', {}, [
        createXml('a:graphicData', {uri: WORD_NAMESPACES['xmlns:pic']}, [
          imageElement,
        ]),
      ]),
    ]),
  ]);
}

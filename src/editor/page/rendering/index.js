import {prefixCursorFilter, taskTaps} from './constructs/containers';
import {footnoteTaps} from './constructs/footnotes';
import {linkTaps} from './constructs/links';
import {tagTaps} from './constructs/tags';
import {definitionIndex} from './definitions';
import {folding} from './folding/fold_controls';
import {formattedRendering} from './formatted';
import {
  clearImageSelection,
  commitImageWidth,
  imageSelection,
  previewImageWidth,
} from './images/image_selection';
import {invalidateImages} from './images/image_widget';
import {invalidateLinks, linkResolution} from './link_status';
import {rawHighlighting} from './raw';
import {markupReveal} from './reveal';
import {tableEditing} from './tables/table_editing';
import {tableRendering} from './tables/table_state';

export {
  createFoldEffects,
  getFoldedHeadingOffsets,
  isFoldEffect as isMirroredEffect,
} from './folding/fold_state';

export const sharedExtensions = [folding, markupReveal, definitionIndex];

export const rawExtensions = [rawHighlighting];

export const formattedExtensions = [
  tableRendering,
  formattedRendering,
  tableEditing,
  prefixCursorFilter,
  imageSelection,
  linkResolution,
  footnoteTaps,
  linkTaps,
  tagTaps,
  taskTaps,
];

export const renderingHandlers = {
  previewImageWidth,
  commitImageWidth,
  clearImageSelection,
  invalidateLinks,
  invalidateImages,
};

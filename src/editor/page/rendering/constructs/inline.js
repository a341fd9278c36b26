import {imageRenderers} from '../images/image_renderers';
import {commentRenderers} from './comments';
import {emphasisRenderers} from './emphasis';
import {escapeRenderers} from './escapes';
import {footnoteRenderers} from './footnotes';
import {htmlRenderers} from './html';
import {linkRenderers} from './links';
import {tagRenderers} from './tags';
import './inline.css';

// The constructs that both body text and table cells can hold.
export const inlineRenderers = {
  ...commentRenderers,
  ...emphasisRenderers,
  ...escapeRenderers,
  ...footnoteRenderers,
  ...htmlRenderers,
  ...imageRenderers,
  ...linkRenderers,
  ...tagRenderers,
};

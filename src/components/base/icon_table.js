// Icons are imported singly, because the package root adds megabytes of bytecode.
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Bold from 'lucide-react-native/icons/bold';
import BookOpen from 'lucide-react-native/icons/book-open';
import CaseSensitive from 'lucide-react-native/icons/case-sensitive';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleX from 'lucide-react-native/icons/circle-x';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Code from 'lucide-react-native/icons/code';
import Columns2 from 'lucide-react-native/icons/columns-2';
import CornerDownLeft from 'lucide-react-native/icons/corner-down-left';
import Database from 'lucide-react-native/icons/database';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Feather from 'lucide-react-native/icons/feather';
import FileExclamationPoint from 'lucide-react-native/icons/file-exclamation-point';
import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import FileText from 'lucide-react-native/icons/file-text';
import FileX from 'lucide-react-native/icons/file-x';
import Focus from 'lucide-react-native/icons/focus';
import Folder from 'lucide-react-native/icons/folder';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Gauge from 'lucide-react-native/icons/gauge';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import Hash from 'lucide-react-native/icons/hash';
import Heading from 'lucide-react-native/icons/heading';
import Heading1 from 'lucide-react-native/icons/heading-1';
import Heading2 from 'lucide-react-native/icons/heading-2';
import Heading3 from 'lucide-react-native/icons/heading-3';
import Heading4 from 'lucide-react-native/icons/heading-4';
import Heading5 from 'lucide-react-native/icons/heading-5';
import Heading6 from 'lucide-react-native/icons/heading-6';
import Highlighter from 'lucide-react-native/icons/highlighter';
import History from 'lucide-react-native/icons/history';
import Image from 'lucide-react-native/icons/image';
import ImageOff from 'lucide-react-native/icons/image-off';
import Italic from 'lucide-react-native/icons/italic';
import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import Layers from 'lucide-react-native/icons/layers';
import Link from 'lucide-react-native/icons/link';
import List from 'lucide-react-native/icons/list';
import ListIndentDecrease from 'lucide-react-native/icons/list-indent-decrease';
import ListIndentIncrease from 'lucide-react-native/icons/list-indent-increase';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import ListTodo from 'lucide-react-native/icons/list-todo';
import ListTree from 'lucide-react-native/icons/list-tree';
import Lock from 'lucide-react-native/icons/lock';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Minimize2 from 'lucide-react-native/icons/minimize-2';
import Minus from 'lucide-react-native/icons/minus';
import PanelLeft from 'lucide-react-native/icons/panel-left';
import Pencil from 'lucide-react-native/icons/pencil';
import Pilcrow from 'lucide-react-native/icons/pilcrow';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import Plus from 'lucide-react-native/icons/plus';
import Printer from 'lucide-react-native/icons/printer';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Replace from 'lucide-react-native/icons/replace';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Save from 'lucide-react-native/icons/save';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import SquarePen from 'lucide-react-native/icons/square-pen';
import Strikethrough from 'lucide-react-native/icons/strikethrough';
import Superscript from 'lucide-react-native/icons/superscript';
import Table from 'lucide-react-native/icons/table';
import Target from 'lucide-react-native/icons/target';
import TextAlignCenter from 'lucide-react-native/icons/text-align-center';
import TextAlignEnd from 'lucide-react-native/icons/text-align-end';
import TextAlignStart from 'lucide-react-native/icons/text-align-start';
import TextCursor from 'lucide-react-native/icons/text-cursor';
import TextQuote from 'lucide-react-native/icons/text-quote';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Type from 'lucide-react-native/icons/type';
import Undo2 from 'lucide-react-native/icons/undo-2';
import WholeWord from 'lucide-react-native/icons/whole-word';
import X from 'lucide-react-native/icons/x';
import Zap from 'lucide-react-native/icons/zap';

export const ICONS = {
  'arrow-up-down': ArrowUpDown,
  'arrow-up-right': ArrowUpRight,
  bold: Bold,
  'book-open': BookOpen,
  'case-sensitive': CaseSensitive,
  check: Check,
  'chevron-down': ChevronDown,
  'chevron-left': ChevronLeft,
  'chevron-right': ChevronRight,
  'chevron-up': ChevronUp,
  'circle-alert': CircleAlert,
  'circle-check': CircleCheck,
  'circle-dashed': CircleDashed,
  'circle-x': CircleX,
  cloud: Cloud,
  'cloud-download': CloudDownload,
  code: Code,
  'columns-2': Columns2,
  'corner-down-left': CornerDownLeft,
  database: Database,
  ellipsis: Ellipsis,
  feather: Feather,
  'file-exclamation-point': FileExclamationPoint,
  'file-question-mark': FileQuestionMark,
  'file-text': FileText,
  'file-x': FileX,
  focus: Focus,
  folder: Folder,
  'folder-open': FolderOpen,
  'folder-plus': FolderPlus,
  gauge: Gauge,
  'git-compare-arrows': GitCompareArrows,
  hash: Hash,
  heading: Heading,
  'heading-1': Heading1,
  'heading-2': Heading2,
  'heading-3': Heading3,
  'heading-4': Heading4,
  'heading-5': Heading5,
  'heading-6': Heading6,
  highlighter: Highlighter,
  history: History,
  image: Image,
  'image-off': ImageOff,
  italic: Italic,
  'keyboard-off': KeyboardOff,
  layers: Layers,
  link: Link,
  list: List,
  'list-indent-decrease': ListIndentDecrease,
  'list-indent-increase': ListIndentIncrease,
  'list-ordered': ListOrdered,
  'list-todo': ListTodo,
  'list-tree': ListTree,
  lock: Lock,
  'maximize-2': Maximize2,
  'minimize-2': Minimize2,
  minus: Minus,
  'panel-left': PanelLeft,
  pencil: Pencil,
  pilcrow: Pilcrow,
  pin: Pin,
  'pin-off': PinOff,
  plus: Plus,
  printer: Printer,
  'redo-2': Redo2,
  replace: Replace,
  'rotate-ccw': RotateCcw,
  save: Save,
  search: Search,
  'search-x': SearchX,
  settings: Settings,
  share: Share,
  'shield-check': ShieldCheck,
  'square-pen': SquarePen,
  strikethrough: Strikethrough,
  superscript: Superscript,
  table: Table,
  target: Target,
  'text-align-center': TextAlignCenter,
  'text-align-end': TextAlignEnd,
  'text-align-start': TextAlignStart,
  'text-cursor': TextCursor,
  'text-quote': TextQuote,
  'trash-2': Trash2,
  'triangle-alert': TriangleAlert,
  type: Type,
  'undo-2': Undo2,
  'whole-word': WholeWord,
  x: X,
  zap: Zap,
};

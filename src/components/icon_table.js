import Archive from 'lucide-react-native/icons/archive';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import BookOpen from 'lucide-react-native/icons/book-open';
import Briefcase from 'lucide-react-native/icons/briefcase';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import CircleEllipsis from 'lucide-react-native/icons/circle-ellipsis';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import Coins from 'lucide-react-native/icons/coins';
import Columns2 from 'lucide-react-native/icons/columns-2';
import Download from 'lucide-react-native/icons/download';
import Equal from 'lucide-react-native/icons/equal';
import ExternalLink from 'lucide-react-native/icons/external-link';
import FileText from 'lucide-react-native/icons/file-text';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Heart from 'lucide-react-native/icons/heart';
import Image from 'lucide-react-native/icons/image';
import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Minus from 'lucide-react-native/icons/minus';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import Presentation from 'lucide-react-native/icons/presentation';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import Table from 'lucide-react-native/icons/table';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Users from 'lucide-react-native/icons/users';
import X from 'lucide-react-native/icons/x';

/** Each icon as an SVG for Android, and as an SF Symbol that iOS 15 has. */
export const ICONS = {
  add: {Svg: Plus, symbol: 'plus'},
  archive: {Svg: Archive, symbol: 'archivebox'},
  arrowLeft: {Svg: ArrowLeft, symbol: 'arrow.left'},
  arrowLeftRight: {Svg: MoveHorizontal, symbol: 'arrow.left.and.right'},
  arrowRight: {Svg: ArrowRight, symbol: 'arrow.right'},
  back: {Svg: ChevronLeft, symbol: 'chevron.left'},
  book: {Svg: BookOpen, symbol: 'book'},
  calendarAdd: {Svg: CalendarPlus, symbol: 'calendar.badge.plus'},
  check: {Svg: Check, symbol: 'checkmark'},
  checkCircle: {Svg: CircleCheck, symbol: 'checkmark.circle'},
  checkboxOff: {Svg: Square, symbol: 'square'},
  checkboxOn: {Svg: SquareCheck, symbol: 'checkmark.square.fill'},
  chevronDown: {Svg: ChevronDown, symbol: 'chevron.down'},
  chevronRight: {Svg: ChevronRight, symbol: 'chevron.right'},
  chevronUp: {Svg: ChevronUp, symbol: 'chevron.up'},
  circle: {Svg: Circle, symbol: 'circle'},
  circleDot: {Svg: CircleDot, symbol: 'smallcircle.filled.circle'},
  clear: {Svg: CircleX, symbol: 'xmark.circle.fill'},
  clients: {Svg: Users, symbol: 'person.2'},
  clock: {Svg: Clock, symbol: 'clock'},
  close: {Svg: X, symbol: 'xmark'},
  compare: {Svg: Columns2, symbol: 'rectangle.split.2x1'},
  delete: {Svg: Trash2, symbol: 'trash'},
  document: {Svg: FileText, symbol: 'doc.text'},
  drill: {Svg: GraduationCap, symbol: 'graduationcap'},
  edit: {Svg: Pencil, symbol: 'pencil'},
  equal: {Svg: Equal, symbol: 'equal'},
  export: {Svg: Share, symbol: 'square.and.arrow.up'},
  externalLink: {Svg: ExternalLink, symbol: 'arrow.up.right.square'},
  help: {Svg: CircleQuestionMark, symbol: 'questionmark.circle'},
  image: {Svg: Image, symbol: 'photo'},
  import: {Svg: Download, symbol: 'square.and.arrow.down'},
  info: {Svg: Info, symbol: 'info.circle'},
  lock: {Svg: Lock, symbol: 'lock'},
  love: {Svg: Heart, symbol: 'heart'},
  menu: {Svg: CircleEllipsis, symbol: 'ellipsis.circle'},
  message: {Svg: MessageSquare, symbol: 'text.bubble'},
  method: {Svg: SlidersHorizontal, symbol: 'slider.horizontal.3'},
  minus: {Svg: Minus, symbol: 'minus'},
  money: {Svg: Coins, symbol: 'yensign.circle'},
  pause: {Svg: Pause, symbol: 'pause'},
  play: {Svg: Play, symbol: 'play'},
  presentation: {Svg: Presentation, symbol: 'person.crop.rectangle'},
  reset: {Svg: RotateCcw, symbol: 'arrow.counterclockwise'},
  scroll: {Svg: ScrollText, symbol: 'scroll'},
  search: {Svg: Search, symbol: 'magnifyingglass'},
  settings: {Svg: Settings, symbol: 'gearshape'},
  sort: {Svg: ArrowUpDown, symbol: 'arrow.up.arrow.down'},
  subscription: {Svg: BadgeCheck, symbol: 'checkmark.seal'},
  swap: {Svg: ArrowLeftRight, symbol: 'arrow.left.arrow.right'},
  table: {Svg: Table, symbol: 'tablecells'},
  warning: {Svg: TriangleAlert, symbol: 'exclamationmark.triangle'},
  work: {Svg: Briefcase, symbol: 'briefcase'},
};

import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CircleEllipsis from 'lucide-react-native/icons/circle-ellipsis';
import CircleX from 'lucide-react-native/icons/circle-x';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Users from 'lucide-react-native/icons/users';
import X from 'lucide-react-native/icons/x';

/** Each icon as an SVG for Android, and as an SF Symbol that iOS 15 has. */
export const ICONS = {
  add: {Svg: Plus, symbol: 'plus'},
  back: {Svg: ChevronLeft, symbol: 'chevron.left'},
  book: {Svg: BookOpen, symbol: 'book'},
  calendarAdd: {Svg: CalendarPlus, symbol: 'calendar.badge.plus'},
  check: {Svg: Check, symbol: 'checkmark'},
  chevronDown: {Svg: ChevronDown, symbol: 'chevron.down'},
  chevronRight: {Svg: ChevronRight, symbol: 'chevron.right'},
  chevronUp: {Svg: ChevronUp, symbol: 'chevron.up'},
  clear: {Svg: CircleX, symbol: 'xmark.circle.fill'},
  clients: {Svg: Users, symbol: 'person.2'},
  close: {Svg: X, symbol: 'xmark'},
  delete: {Svg: Trash2, symbol: 'trash'},
  edit: {Svg: Pencil, symbol: 'pencil'},
  externalLink: {Svg: ExternalLink, symbol: 'arrow.up.right.square'},
  info: {Svg: Info, symbol: 'info.circle'},
  lock: {Svg: Lock, symbol: 'lock'},
  menu: {Svg: CircleEllipsis, symbol: 'ellipsis.circle'},
  scroll: {Svg: ScrollText, symbol: 'scroll'},
  search: {Svg: Search, symbol: 'magnifyingglass'},
  settings: {Svg: Settings, symbol: 'gearshape'},
  sort: {Svg: ArrowUpDown, symbol: 'arrow.up.arrow.down'},
  warning: {Svg: TriangleAlert, symbol: 'exclamationmark.triangle'},
};

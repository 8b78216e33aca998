import BoardTab from './BoardTab';
import CompatibilityTab from './CompatibilityTab';
import LuckTab from './LuckTab';
import MarriageTab from './MarriageTab';
import MonthlyTab from './MonthlyTab';
import NameTab from './NameTab';
import NotesTab from './NotesTab';
import TodayTab from './TodayTab';
import TopicsTab from './TopicsTab';
import TraceTab from './TraceTab';
import WeekTab from './WeekTab';

/**
 * The tabs in order. Each component receives `{workspace, client, chart, isActive}`. A tab with a
 * `paidFeature` is locked as a whole, and one that `isPrivate` is hidden in presentation mode.
 */
export const WORKSPACE_TABS = [
  {id: 'today', Component: TodayTab},
  {id: 'week', Component: WeekTab},
  {id: 'board', Component: BoardTab},
  {id: 'topics', Component: TopicsTab},
  {id: 'monthly', Component: MonthlyTab, paidFeature: 'monthly'},
  {id: 'marriage', Component: MarriageTab, paidFeature: 'marriage'},
  {
    id: 'compatibility',
    Component: CompatibilityTab,
    paidFeature: 'compatibility',
  },
  {id: 'name', Component: NameTab, paidFeature: 'name'},
  {id: 'luck', Component: LuckTab},
  {id: 'trace', Component: TraceTab},
  {id: 'notes', Component: NotesTab, isPrivate: true},
];

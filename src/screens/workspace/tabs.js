import BoardTab from './BoardTab';
import NotesTab from './NotesTab';

/** The tabs in order. Each component receives `{workspace, client, chart, isActive}`. */
export const WORKSPACE_TABS = [
  {id: 'board', Component: BoardTab},
  {id: 'notes', Component: NotesTab},
];

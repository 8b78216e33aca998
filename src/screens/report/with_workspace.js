import {observer} from 'mobx-react';
import {useStore} from '../../components/app_context';
import LoadStatus from '../../components/status/load_status';

/** Gives `Screen` the open `workspace` of `route.params.clientId`, while its records are loaded. */
export default function withWorkspace(Screen) {
  return observer(function WorkspaceScreen(screenProps) {
    const workspace = useStore().workspaces.get(
      screenProps.route.params.clientId,
    );
    if (workspace?.status !== 'ready') {
      return (
        <LoadStatus
          hasFailed={workspace?.status === 'failed'}
          onRetry={() => workspace.load()}
        />
      );
    }
    return <Screen {...screenProps} workspace={workspace} />;
  });
}

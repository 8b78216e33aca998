import {observer} from 'mobx-react';
import {useEffect, useLayoutEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useNativeComponents, useStore} from '../../components/app_context';
import ClientTitle from '../../components/header/client_title';
import useDiscardGuard from '../../components/hooks/use_discard_guard';
import LoadStatus from '../../components/status/load_status';
import PaidFeature from '../../components/subscription/paid_feature';
import PresentationBar from './presentation/presentation_bar';
import usePresentationGuard from './presentation/use_presentation_guard';
import TabStrip from './tab_strip';
import {WORKSPACE_TABS} from './tabs';
import WorkspaceMenu from './workspace_menu';

function TabContent({tab: {Component, paidFeature}, ...tabProps}) {
  const content = <Component {...tabProps} />;
  return paidFeature ? (
    <PaidFeature feature={paidFeature}>{content}</PaidFeature>
  ) : (
    content
  );
}

const WorkspacePages = observer(function WorkspacePages({
  workspace,
  client,
  chart,
  isPresenting,
}) {
  const {t} = useTranslation();
  const {Pager} = useNativeComponents();
  const {activeTabId} = workspace;
  const tabs = WORKSPACE_TABS.filter(tab => !(isPresenting && tab.isPrivate));
  // A confirmed discard would bypass the presentation guard.
  useDiscardGuard(
    workspace.noteDraft.isTooLong && !isPresenting,
    t('notes.leaveTooLong'),
  );

  return (
    <>
      <TabStrip
        tabs={tabs}
        activeTabId={activeTabId}
        onSelectTab={workspace.selectTab}
      />
      <Pager
        // The native pager maps its events by index, so a new set of pages needs a new pager.
        key={tabs.length}
        pageIndex={tabs.findIndex(tab => tab.id === activeTabId)}
        onPageChange={pageIndex => workspace.selectTab(tabs[pageIndex].id)}>
        {tabs.map(tab => (
          <View
            key={tab.id}
            aria-hidden={tab.id !== activeTabId}
            style={styles.page}>
            <TabContent
              tab={tab}
              workspace={workspace}
              client={client}
              chart={chart}
              isActive={tab.id === activeTabId}
            />
          </View>
        ))}
      </Pager>
    </>
  );
});

/** The reading workspace of the client `route.params.clientId`. */
export default observer(function Workspace({route, navigation}) {
  const {clientId} = route.params;
  const store = useStore();
  const client = store.clients.getClient(clientId);
  const workspace = store.workspaces.get(clientId);
  const isPresenting = store.presentation.isActive;
  usePresentationGuard(isPresenting);

  useEffect(() => {
    store.openWorkspace(clientId);
    return () => store.workspaces.get(clientId).close();
  }, [store, clientId]);

  useEffect(
    () => navigation.addListener('blur', () => workspace?.noteDraft.save()),
    [navigation, workspace],
  );

  useLayoutEffect(() => {
    if (client) {
      navigation.setOptions({
        headerTitle: () => <ClientTitle client={client} />,
        headerRight: () => <WorkspaceMenu client={client} />,
      });
    }
  }, [navigation, client]);

  return (
    <>
      {isPresenting && <PresentationBar />}
      {workspace?.status === 'ready' ? (
        <WorkspacePages
          workspace={workspace}
          client={client}
          chart={workspace.chart}
          isPresenting={isPresenting}
        />
      ) : (
        <LoadStatus
          hasFailed={workspace?.status === 'failed'}
          onRetry={() => workspace.load()}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({page: {flex: 1}});

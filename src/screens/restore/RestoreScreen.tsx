import { usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { TitleBar } from '../../components/layout/TitleBar';
import { ActionButton } from '../../components/ui/ActionButton';
import { Panel } from '../../components/ui/Panel';
import { PickBackupButton } from '../../components/ui/PickBackupButton';
import { WorkUnderWay } from '../../components/ui/WorkUnderWay';
import type { RouteProps } from '../../navigation/routeParams';
import { showError } from '../../services/toasts';
import { useStoreDispatch } from '../../state/hooks';
import { openBook } from '../../state/thunks/launch';
import { mayReplace } from '../../state/thunks/restore';
import { RefusedFile } from './components/RefusedFile';
import { WhatItHolds } from './components/WhatItHolds';
import { useRestore } from './useRestore';

export function RestoreScreen({ route }: RouteProps<'Restore'>): ReactNode {
  const dispatch = useStoreDispatch();
  const { finding, percentDone, isRestoring, restore } = useRestore(
    route.params,
  );
  usePreventRemove(isRestoring, () =>
    showError('Restoring has begun and cannot be stopped'),
  );

  function screenOf(body: ReactNode, footer?: ReactNode): ReactNode {
    return (
      <Screen header={<TitleBar title="Restore a backup" />} footer={footer}>
        <ScrollBody>{body}</ScrollBody>
      </Screen>
    );
  }

  if (finding === null) {
    return screenOf(
      <Panel>
        <WorkUnderWay label="Checking the file" percentDone={percentDone} />
      </Panel>,
    );
  }
  if ('problem' in finding) {
    return screenOf(
      <RefusedFile problem={finding.problem} />,
      <PickBackupButton label="Choose another file" />,
    );
  }
  const contents = (
    <WhatItHolds {...finding} isSafetyCopy={route.params.isSafetyCopy} />
  );
  if (finding.stored === 'readableAgain') {
    return screenOf(
      contents,
      <ActionButton
        label="Open your book"
        onPress={() => dispatch(openBook())}
      />,
    );
  }
  return screenOf(
    contents,
    mayReplace(finding.stored) && (
      <>
        {isRestoring && (
          <WorkUnderWay label="Restoring" percentDone={percentDone} />
        )}
        <ActionButton
          label="Restore"
          busy={isRestoring}
          onPress={() => restore(finding.backup)}
        />
      </>
    ),
  );
}

import type { ReactNode } from 'react';
import { Notice } from '../ui/Notice';
import { Panel } from '../ui/Panel';
import { Screen } from './Screen';
import { ScrollBody } from './ScrollBody';
import { TitleBar } from './TitleBar';

interface FaultScreenProps {
  title: string;
  message: string;
  /** The buttons that lead on. */
  children: ReactNode;
}

export function FaultScreen({
  title,
  message,
  children,
}: FaultScreenProps): ReactNode {
  return (
    <Screen header={<TitleBar title="Dueleaf" left={null} />}>
      <ScrollBody>
        <Panel>
          <Notice
            icon="alert-circle-outline"
            accent="red"
            title={title}
            message={message}
          />
        </Panel>
        {children}
      </ScrollBody>
    </Screen>
  );
}

import type { ReactNode } from 'react';
import { AppText } from '../../../components/ui/AppText';
import { Panel } from '../../../components/ui/Panel';
import type { Tone } from '../../../theme/tones';

interface TitledCardProps {
  title: string;
  tone?: Tone;
  message?: string;
  children: ReactNode;
}

export function TitledCard({
  title,
  tone,
  message,
  children,
}: TitledCardProps): ReactNode {
  return (
    <Panel>
      <AppText role="heading" variant="title" tone={tone}>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText variant="paragraph" tone="secondText">
          {message}
        </AppText>
      )}
      {children}
    </Panel>
  );
}

import type { ReactNode } from 'react';
import { displayName, version } from '../../../app.json';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { TitleBar } from '../../components/layout/TitleBar';
import { ActionButton } from '../../components/ui/ActionButton';
import { AppText } from '../../components/ui/AppText';
import { useOpenScreen } from '../../navigation/useOpenScreen';
import { BackupCard } from './components/BackupCard';
import { BusinessCard } from './components/BusinessCard';
import { SummaryCard } from './components/SummaryCard';
import { TitledCard } from './components/TitledCard';

export function SettingsScreen(): ReactNode {
  const openScreen = useOpenScreen();
  return (
    <Screen header={<TitleBar title="Settings" />}>
      <ScrollBody>
        <BusinessCard />
        <BackupCard />
        <SummaryCard />
        <TitledCard
          title="Start over"
          tone="red"
          message="Remove everything that Dueleaf keeps, as before handing this phone on."
        >
          <ActionButton
            label="Delete all data"
            icon="trash-can-outline"
            accent="red"
            outlined
            onPress={() => openScreen('DeleteAll')}
          />
        </TitledCard>
        <AppText variant="small" tone="secondText" centered>
          {displayName} {version}
        </AppText>
      </ScrollBody>
    </Screen>
  );
}

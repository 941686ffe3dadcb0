import { usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { TextField } from '../../components/forms/TextField';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { TitleBar } from '../../components/layout/TitleBar';
import { ActionButton } from '../../components/ui/ActionButton';
import { AppText } from '../../components/ui/AppText';
import { Panel } from '../../components/ui/Panel';
import { useBackupSheet } from '../../hooks/useBackupSheet';
import { useServices } from '../../hooks/useServices';
import { useTask } from '../../hooks/useTask';
import { showError, showSuccess } from '../../services/toasts';
import { useStoreDispatch } from '../../state/hooks';
import { deleteAllData } from '../../state/thunks/deleteAllData';
import { WhatWillGo } from './components/WhatWillGo';

export function DeleteAllScreen(): ReactNode {
  const dispatch = useStoreDispatch();
  const { control, watch } = useForm({ defaultValues: { word: '' } });
  const task = useTask('Could not delete your data, try again');
  const sheet = useBackupSheet();
  const publicFolder = useServices().sharer.publicFolderName();
  const isConfirmed = watch('word').trim() === 'DELETE';

  usePreventRemove(task.isBusy, () =>
    showError('Deleting has begun and cannot be stopped'),
  );

  async function deleteAll(): Promise<void> {
    Keyboard.dismiss();
    await dispatch(deleteAllData());
    showSuccess('All data deleted');
  }

  return (
    <Screen
      header={<TitleBar title="Delete all data" />}
      footer={
        <ActionButton
          label="Delete all data"
          accent="red"
          disabled={!isConfirmed || sheet.percentDone !== null}
          busy={task.isBusy}
          onPress={() => task.run(deleteAll)}
        />
      }
    >
      <ScrollBody>
        <WhatWillGo sheet={sheet} />
        <Panel>
          <TextField
            control={control}
            name="word"
            label="Type DELETE to confirm"
            autoCapitalize="characters"
            autoCorrect={false}
            returnKeyType="done"
          />
        </Panel>
        <AppText variant="small" tone="secondText">
          Copies you sent or saved elsewhere remain.
          {publicFolder &&
            ` So do PDFs that an earlier install of Dueleaf left in ${publicFolder}.`}
        </AppText>
      </ScrollBody>
    </Screen>
  );
}

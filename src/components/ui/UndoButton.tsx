import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useTask } from '../../hooks/useTask';
import { showSuccess, showWithUndo } from '../../services/toasts';
import { useStoreDispatch, useStoreSelector } from '../../state/hooks';
import { selectCanUndo } from '../../state/selectors/book';
import { undoLastChange } from '../../state/thunks/changes';
import { space } from '../../theme/sizes';
import { AppText } from './AppText';

export function UndoButton(): ReactNode {
  const dispatch = useStoreDispatch();
  const canUndo = useStoreSelector(selectCanUndo);
  const task = useTask('Could not undo, try again', showWithUndo);

  async function undo(): Promise<void> {
    await dispatch(undoLastChange());
    showSuccess('Undone');
  }

  return (
    canUndo && (
      <TouchableRipple
        role="button"
        aria-label="Undo"
        // The toast library would take over a touch that moves even slightly.
        cancelable={false}
        onPress={() => task.run(undo)}
        style={styles.button}
      >
        <AppText variant="strong" tone="toastAction">
          Undo
        </AppText>
      </TouchableRipple>
    )
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', paddingHorizontal: space.lg },
});

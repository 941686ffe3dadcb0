import { useEffect, useState, type ReactNode } from 'react';
import { ActionButton } from '../../../components/ui/ActionButton';
import { formatInstant } from '../../../domain/days';
import { useOpenScreen } from '../../../navigation/useOpenScreen';
import { useStoreDispatch } from '../../../state/hooks';
import {
  findSafetyCopy,
  type SafetyCopy,
} from '../../../state/thunks/safetyCopy';

export function RestoreCopyButton(): ReactNode {
  const dispatch = useStoreDispatch();
  const openScreen = useOpenScreen();
  const [copy, setCopy] = useState<SafetyCopy | null>(null);

  useEffect(() => {
    dispatch(findSafetyCopy()).then(setCopy);
  }, [dispatch]);

  return (
    copy && (
      <ActionButton
        label={`Restore the copy from ${formatInstant(copy.madeAt)}`}
        outlined
        onPress={() =>
          openScreen('Restore', { file: copy.path, isSafetyCopy: true })
        }
      />
    )
  );
}

import {
  useIsFocused,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import type { RouteProps } from '../../navigation/routeParams';

const MARK_MS = 2500;

/** The id of the entry that the route names, for a moment from when the ledger is seen. */
export function useMark(onMark: (entryId: string) => void): string | null {
  const navigation = useNavigation<RouteProps<'Ledger'>['navigation']>();
  const { entryId } = useRoute<RouteProps<'Ledger'>['route']>().params;
  const isFocused = useIsFocused();
  const [markedId, setMarkedId] = useState<string | null>(null);

  const mark = useEffectEvent((id: string) => {
    navigation.setParams({ entryId: undefined });
    setMarkedId(id);
    onMark(id);
  });

  useEffect(() => {
    if (isFocused && entryId) {
      mark(entryId);
    }
  }, [entryId, isFocused]);

  useEffect(() => {
    const timer = setTimeout(() => setMarkedId(null), MARK_MS);
    return () => clearTimeout(timer);
  }, [markedId]);

  return markedId;
}

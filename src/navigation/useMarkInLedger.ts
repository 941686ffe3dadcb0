import { CommonActions, useNavigation } from '@react-navigation/native';

/** For a form: names a saved entry to the ledger that opened it, if one did. */
export function useMarkInLedger(): (entryId: string) => void {
  const navigation = useNavigation();
  return entryId => {
    const opener = navigation.getState()?.routes.at(-2);
    if (opener?.name === 'Ledger') {
      navigation.dispatch({
        ...CommonActions.setParams({ entryId }),
        source: opener.key,
      });
    }
  };
}

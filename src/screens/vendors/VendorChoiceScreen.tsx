import { StackActions } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';
import { Screen } from '../../components/layout/Screen';
import { SearchHeader } from '../../components/layout/SearchHeader';
import type { RouteProps } from '../../navigation/routeParams';
import { VendorList } from './components/VendorList';

export function VendorChoiceScreen({
  navigation,
}: RouteProps<'VendorChoice'>): ReactNode {
  const [query, setQuery] = useState('');
  const choose = useCallback(
    (chosenVendorId: string) =>
      navigation.dispatch(
        StackActions.popTo('EntryForm', { chosenVendorId }, { merge: true }),
      ),
    [navigation],
  );

  return (
    <Screen
      header={
        <SearchHeader
          title="Choose a vendor"
          label="Search vendors"
          query={query}
          onChange={setQuery}
        />
      }
    >
      <VendorList
        order="name"
        query={query}
        onQueryChange={setQuery}
        onChoose={choose}
      />
    </Screen>
  );
}

import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import type { RouteParams } from '../navigation/routeParams';
import { EntryFormScreen } from '../screens/entry/EntryFormScreen';
import { UnreadableBookScreen } from '../screens/launch/UnreadableBookScreen';
import { LedgerScreen } from '../screens/ledger/LedgerScreen';
import { RestoreScreen } from '../screens/restore/RestoreScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { DeleteAllScreen } from '../screens/settings/DeleteAllScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SetupScreen } from '../screens/setup/SetupScreen';
import { StatementScreen } from '../screens/statement/StatementScreen';
import { VendorChoiceScreen } from '../screens/vendors/VendorChoiceScreen';
import { VendorFormScreen } from '../screens/vendors/VendorFormScreen';
import { VendorsScreen } from '../screens/vendors/VendorsScreen';
import { useStoreSelector } from '../state/hooks';
import { navigationThemeOf, useAppTheme } from '../theme/themes';

const Stack = createNativeStackNavigator<RouteParams>();

/** The book decides which screens exist, so deleting it empties the back stack. */
export function Routes(): ReactNode {
  const theme = useAppTheme();
  const isOpen = useStoreSelector(state => state.book.status === 'open');
  const openings = useStoreSelector(state => state.book.openings);
  const isSetUp = useStoreSelector(state => state.book.settings !== null);

  return (
    <NavigationContainer key={openings} theme={navigationThemeOf(theme)}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {!isOpen && (
          <>
            <Stack.Screen
              name="UnreadableBook"
              component={UnreadableBookScreen}
            />
            <Stack.Screen name="DeleteAll" component={DeleteAllScreen} />
          </>
        )}
        {isOpen && !isSetUp && (
          <Stack.Screen name="Setup" component={SetupScreen} />
        )}
        {isOpen && isSetUp && (
          <>
            <Stack.Screen name="Vendors" component={VendorsScreen} />
            <Stack.Screen name="VendorForm" component={VendorFormScreen} />
            <Stack.Screen name="Ledger" component={LedgerScreen} />
            <Stack.Screen name="EntryForm" component={EntryFormScreen} />
            <Stack.Screen name="VendorChoice" component={VendorChoiceScreen} />
            <Stack.Screen name="Statement" component={StatementScreen} />
            <Stack.Screen name="Search" component={SearchScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="DeleteAll" component={DeleteAllScreen} />
          </>
        )}
        <Stack.Screen name="Restore" component={RestoreScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

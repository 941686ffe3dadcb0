import { CommonActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { Keyboard } from 'react-native';
import type { Entry } from '../domain/records';
import type { RouteParams } from './routeParams';

type OpenScreen = <Name extends keyof RouteParams>(
  name: Name,
  ...params: RouteParams[Name] extends undefined ? [] : [RouteParams[Name]]
) => void;

/** Navigates, and closes a keyboard that a search box has left up. */
export function useOpenScreen(): OpenScreen {
  const navigation = useNavigation();
  return useCallback(
    (name: string, params?: object) => {
      Keyboard.dismiss();
      navigation.dispatch(CommonActions.navigate(name, params));
    },
    [navigation],
  );
}

export function useOpenEntry(): (entry: Entry) => void {
  const openScreen = useOpenScreen();
  return ({ id, vendorId, type }) =>
    openScreen('EntryForm', { vendorId, type, entryId: id });
}

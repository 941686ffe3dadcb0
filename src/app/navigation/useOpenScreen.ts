import { CommonActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { Keyboard } from 'react-native';
import type { RouteParams } from './routeParams';

type OpenScreen = <Name extends keyof RouteParams>(
  name: Name,
  ...params: RouteParams[Name] extends undefined ? [] : [RouteParams[Name]]
) => void;

/**
 * Navigates with the keyboard closed. A screen makes way for the keyboard only
 * when it sees it open, so one left up by a search box would cover Save.
 */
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

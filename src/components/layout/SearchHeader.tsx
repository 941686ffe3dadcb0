import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme/sizes';
import { SearchBox, type SearchBoxProps } from '../lists/SearchBox';
import { TitleBar } from './TitleBar';

export function SearchHeader({
  title,
  ...box
}: SearchBoxProps & { title: string }): ReactNode {
  return (
    <>
      <TitleBar title={title} />
      <SearchBox {...box} style={styles.box} />
    </>
  );
}

const styles = StyleSheet.create({
  box: { marginHorizontal: space.lg, marginBottom: space.lg },
});

import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import mark from '../../assets/mark.png';

export function LeafMark(): ReactNode {
  return (
    <Image source={mark} aria-hidden fadeDuration={0} style={styles.mark} />
  );
}

const styles = StyleSheet.create({
  mark: { width: 72, height: 72 },
});

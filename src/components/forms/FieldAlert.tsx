import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { space } from '../../theme/sizes';
import { AppText } from '../ui/AppText';
import { Glyph } from '../ui/Glyph';

interface FieldAlertProps {
  kind: 'error' | 'caution';
  message: string;
}

/** A line under a field, which a screen reader announces when it appears. */
export function FieldAlert({ kind, message }: FieldAlertProps): ReactNode {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  const tone = kind === 'error' ? 'red' : 'text';
  return (
    <View style={styles.alert}>
      <Glyph
        name={kind === 'error' ? 'alert-circle' : 'information'}
        tone={tone}
        size={16}
      />
      <AppText role="alert" variant="small" tone={tone} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  alert: { width: '100%', flexDirection: 'row', gap: space.xs },
  message: { flex: 1 },
});

import type { ReactNode, Ref } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../../theme/sizes';
import { AppText } from '../ui/AppText';
import { FieldAlert } from './FieldAlert';

interface FieldProps extends ViewProps {
  ref?: Ref<View>;
  label: string;
  optional?: boolean;
  hint?: ReactNode;
  /** Worth a second look, though the form can be saved. */
  caution?: string;
  error?: string;
}

/** A control with its label above, and its error or hint below. */
export function Field({
  label,
  optional,
  hint,
  caution,
  error,
  style,
  children,
  ...viewProps
}: FieldProps): ReactNode {
  return (
    <View style={[styles.field, style]} {...viewProps}>
      <AppText variant="label">
        {label}
        {optional && (
          <AppText variant="small" tone="secondText">
            {' (optional)'}
          </AppText>
        )}
      </AppText>
      {children}
      {error !== undefined && <FieldAlert kind="error" message={error} />}
      {caution !== undefined && <FieldAlert kind="caution" message={caution} />}
      {error === undefined && hint !== undefined && (
        <AppText variant="small" tone="secondText">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs + 2 },
});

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
  /** Room kept under the control, so that a changing hint moves nothing. */
  hintHeight?: number;
  /** Worth a second look, though the form can be saved. */
  caution?: string;
  error?: string;
}

/** A control with its label above, and its error or hint below. */
export function Field({
  label,
  optional,
  hint,
  hintHeight,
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
      {(error ?? hint) !== undefined && (
        <View style={{ minHeight: hintHeight }}>
          {error === undefined ? (
            <AppText variant="small" tone="secondText">
              {hint}
            </AppText>
          ) : (
            <FieldAlert kind="error" message={error} />
          )}
        </View>
      )}
      {caution !== undefined && <FieldAlert kind="caution" message={caution} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs + 2 },
});

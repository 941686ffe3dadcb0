import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsCramped } from '../../../components/layout/useIsCramped';
import { TappableCard } from '../../../components/lists/TappableCard';
import { AppText } from '../../../components/ui/AppText';
import { Glyph } from '../../../components/ui/Glyph';
import type { VendorOrder } from '../../../domain/vendorList';
import { space } from '../../../theme/sizes';

interface SortToggleProps {
  order: VendorOrder;
  onChange: (order: VendorOrder) => void;
}

export function SortToggle({ order, onChange }: SortToggleProps): ReactNode {
  const isCramped = useIsCramped();
  const isByName = order === 'name';
  return (
    <TappableCard
      label={isByName ? 'Sorted by name' : 'Sorted by recent activity'}
      onPress={() => onChange(isByName ? 'recent' : 'name')}
      contentStyle={styles.content}
    >
      <Glyph
        name={
          isByName
            ? 'sort-alphabetical-ascending'
            : 'sort-clock-descending-outline'
        }
      />
      {!isCramped && (
        <AppText variant="label">{isByName ? 'Name' : 'Recent'}</AppText>
      )}
    </TappableCard>
  );
}

const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
  },
});

import type { ReactNode } from 'react';
import { ToolButton } from '../../../components/lists/ToolButton';
import type { VendorOrder } from '../../../domain/vendorList';
import { useIsCramped } from '../../../hooks/textSize';

interface SortToggleProps {
  order: VendorOrder;
  onChange: (order: VendorOrder) => void;
}

export function SortToggle({ order, onChange }: SortToggleProps): ReactNode {
  const isCramped = useIsCramped();
  const isByName = order === 'name';
  const caption = isByName ? 'Name' : 'Recent';
  return (
    <ToolButton
      label={isByName ? 'Sorted by name' : 'Sorted by recent activity'}
      icon={isByName ? 'sort-alphabetical-ascending' : 'sort'}
      caption={isCramped ? undefined : caption}
      onPress={() => onChange(isByName ? 'recent' : 'name')}
    />
  );
}

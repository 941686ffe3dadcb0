import type { ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LongList } from '../../../components/lists/LongList';
import type { LedgerRow } from '../../../domain/balances';
import type { Statement } from '../../../domain/statement';
import { space } from '../../../theme/sizes';
import { useColumnWidths } from '../useColumnWidths';
import { StatementEntry } from './StatementEntry';
import { StatementTotals } from './StatementTotals';
import { TableHead } from './TableHead';

interface StatementListProps {
  statement: Statement;
  /** False for a period that makes no statement, which leaves only `children`. */
  canShow: boolean;
  disabled: boolean;
  /** Scrolls with the list, above the statement. */
  children: ReactNode;
}

export function StatementList({
  statement,
  canShow,
  disabled,
  children,
}: StatementListProps): ReactNode {
  const { rows } = statement;
  const widths = useColumnWidths(statement);
  const renderRow = useCallback(
    ({ item }: ListRenderItemInfo<LedgerRow>) => (
      <StatementEntry
        {...item}
        widths={widths}
        isLast={item === rows.at(-1)}
        disabled={disabled}
      />
    ),
    [rows, widths, disabled],
  );

  return (
    <LongList
      data={canShow ? rows : []}
      renderItem={renderRow}
      ListHeaderComponent={
        <View style={styles.header}>
          {children}
          {canShow && <StatementTotals statement={statement} />}
          {canShow && <TableHead statement={statement} widths={widths} />}
        </View>
      }
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: space.lg, paddingTop: space.sm },
  header: { gap: space.md },
});

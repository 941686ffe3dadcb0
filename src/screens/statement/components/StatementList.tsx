import type { ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LongList } from '../../../components/lists/LongList';
import type { LedgerRow } from '../../../domain/balances';
import type { Statement } from '../../../domain/statement';
import { space } from '../../../theme/sizes';
import { StatementHead } from './StatementHead';
import { StatementEntry } from './StatementLine';
import { StatementTotals } from './StatementTotals';

interface StatementListProps {
  /** Null when the period cannot be shown. */
  statement: Statement | null;
  /** Scrolls with the list, above the statement. */
  children: ReactNode;
}

function renderRow({ item }: ListRenderItemInfo<LedgerRow>): ReactElement {
  return <StatementEntry {...item} />;
}

export function StatementList({
  statement,
  children,
}: StatementListProps): ReactNode {
  return (
    <LongList
      data={statement?.rows ?? []}
      renderItem={renderRow}
      ListHeaderComponent={
        <View style={styles.header}>
          {children}
          {statement && <StatementHead statement={statement} />}
        </View>
      }
      ListFooterComponent={
        statement && <StatementTotals statement={statement} />
      }
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: space.lg, paddingTop: space.sm },
  header: { gap: space.md },
});

/** Members by KPIs. Rows are virtualized; names and the section's KPI headings stay in view. */

import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';

import { createStylesHook } from '../../hooks/createStylesHook';
import { useBottomInset } from '../../hooks/useBottomInset';
import { SPACING } from '../../styles/tokens';
import Badge from '../common/Badge';
import List from '../common/List';
import Row from '../common/Row';
import { calculateGridWidths } from './gridLayout';
import type { GridRow } from './gridLayout';
import TeamGridRow from './TeamGridRow';

interface TeamGridProps {
  rows: GridRow[];
  onMemberPress: (memberId: string) => void;
  onRefresh: () => Promise<unknown>;
}

export default function TeamGrid({ rows, onMemberPress, onRefresh }: TeamGridProps): ReactElement {
  const styles = useStyles();
  const dimensions = useWindowDimensions();
  const bottomInset = useBottomInset();
  const widths = useMemo(() => calculateGridWidths(rows, dimensions), [rows, dimensions]);
  const headerIndices = useMemo(
    () => rows.flatMap((row, index) => (row.member ? [] : index)),
    [rows],
  );
  const scrollX = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollX.set(event.contentOffset.x));

  return (
    <>
      <Animated.ScrollView
        horizontal
        bounces={false}
        overScrollMode="never"
        onScroll={handleScroll}
        style={styles.grid}
      >
        <View style={{ width: widths.contentWidth }}>
          <List
            data={rows}
            extraData={widths}
            keyExtractor={(row) => row.key}
            getItemType={(row) => (row.member ? 'member' : 'header')}
            stickyHeaderIndices={headerIndices}
            renderItem={({ item }) => (
              <TeamGridRow
                row={item}
                widths={widths}
                scrollX={scrollX}
                onMemberPress={onMemberPress}
              />
            )}
            ItemSeparatorComponent={null}
            contentContainerStyle={styles.rows}
            onRefresh={onRefresh}
          />
        </View>
      </Animated.ScrollView>
      <Row justify="center" wrap style={[styles.legend, { marginBottom: bottomInset }]}>
        <Badge tone="success" label="100% or more" />
        <Badge tone="warning" label="70 to 99%" />
        <Badge tone="error" label="Under 70%" />
      </Row>
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  grid: { flex: 1 },
  rows: { paddingBottom: SPACING.sm },
  legend: { padding: SPACING.md, borderTopWidth: 1, borderTopColor: colors.border },
}));

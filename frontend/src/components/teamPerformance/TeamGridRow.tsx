/** A row of the team grid: a job role with its KPI names, or a member with their cells. */

import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { SharedValue } from 'react-native-reanimated';

import type { KpiSummary } from '../../api';
import { createStylesHook } from '../../hooks/createStylesHook';
import { SPACING } from '../../styles/tokens';
import { PERIOD_LABELS } from '../../utils/kpiDisplay';
import AppText from '../common/AppText';
import { calculateSectionCellWidth, CELL_GAP } from './gridLayout';
import type { GridRow, GridWidths } from './gridLayout';
import TeamGridCell from './TeamGridCell';

interface TeamGridRowProps {
  row: GridRow;
  widths: GridWidths;
  /** The grid's horizontal offset, by which the name moves to stay in view. */
  scrollX: SharedValue<number>;
  onMemberPress: (memberId: string) => void;
}

export default function TeamGridRow({
  row: { title, kpis, member },
  widths,
  scrollX,
  onMemberPress,
}: TeamGridRowProps): ReactElement {
  const styles = useStyles();
  const cellWidth = calculateSectionCellWidth(widths, kpis.length);
  // A row stops at its own last column while a wider section scrolls further.
  const maxOffset = Math.max(kpis.length * (cellWidth + CELL_GAP) - widths.availableWidth, 0);
  const rowStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: Math.max(scrollX.get() - maxOffset, 0) }],
  }));
  const fixedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: Math.min(scrollX.get(), maxOffset) }],
  }));

  // Index keys let FlashList reuse the cells of a recycled row.
  function renderColumn(kpi: KpiSummary, index: number): ReactElement {
    const point = member?.cells.find((cell) => cell.kpiId === kpi.id);
    return member && point ? (
      <TeamGridCell
        key={index}
        memberName={title}
        kpi={kpi}
        point={point}
        width={cellWidth}
        onPress={() => onMemberPress(member.id)}
      />
    ) : (
      <View key={index} style={[styles.heading, styles.kpiHeading, { width: cellWidth }]}>
        <AppText variant="caption" weight="600" align="center" numberOfLines={3}>
          {kpi.name}
        </AppText>
        <AppText variant="caption" tone="secondary" align="center">
          {PERIOD_LABELS[kpi.period]}
        </AppText>
      </View>
    );
  }

  return (
    <Animated.View style={[styles.row, !member && styles.headerRow, rowStyle]}>
      <Animated.View
        style={[styles.name, !member && styles.heading, { width: widths.nameWidth }, fixedStyle]}
      >
        {member ? (
          <AppText weight="500" numberOfLines={2}>
            {title}
          </AppText>
        ) : (
          <AppText
            accessibilityRole="header"
            variant="caption"
            weight="700"
            tone="accent"
            numberOfLines={3}
          >
            {title}
          </AppText>
        )}
      </Animated.View>
      {kpis.map(renderColumn)}
    </Animated.View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    gap: CELL_GAP,
    paddingBottom: CELL_GAP,
    backgroundColor: colors.page,
  },
  headerRow: { paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  heading: { justifyContent: 'flex-end' },
  kpiHeading: { paddingHorizontal: SPACING.xs },
  name: {
    zIndex: 1,
    justifyContent: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    backgroundColor: colors.page,
  },
}));

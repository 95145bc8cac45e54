/** The line between the header and KPI results: a title or filter, and the period picker. */

import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../styles/tokens';
import ChipBar from '../common/ChipBar';
import Column from '../common/Column';
import Row from '../common/Row';
import PeriodPicker from './PeriodPicker';

interface PeriodBarProps extends ComponentProps<typeof PeriodPicker> {
  children: ReactNode;
}

export default function PeriodBar({ children, ...pickerProps }: PeriodBarProps): ReactElement {
  return (
    <Row gap="none">
      <Column flex={1}>
        <ChipBar>{children}</ChipBar>
      </Column>
      <Column style={styles.picker}>
        <PeriodPicker {...pickerProps} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  picker: { paddingTop: SPACING.sm },
});

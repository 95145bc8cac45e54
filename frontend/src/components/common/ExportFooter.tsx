/** The buttons that share a report as a CSV file or a PDF. */

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import Button from './Button';
import Row from './Row';
import ScreenFooter from './ScreenFooter';

interface ExportFooterProps {
  /** The format of the export in progress. */
  busyFormat: 'csv' | 'pdf' | null;
  onExport: (format: 'csv' | 'pdf') => void;
}

const FORMAT_BUTTONS = [
  { format: 'csv', label: 'Export CSV', variant: 'outline' },
  { format: 'pdf', label: 'Export PDF', variant: 'primary' },
] as const;

export default function ExportFooter({ busyFormat, onExport }: ExportFooterProps): ReactElement {
  return (
    <ScreenFooter>
      <Row align="stretch">
        {FORMAT_BUTTONS.map(({ format, ...buttonProps }) => (
          <Button
            key={format}
            {...buttonProps}
            isBusy={busyFormat === format}
            isDisabled={busyFormat !== null}
            onPress={() => onExport(format)}
            style={styles.button}
          />
        ))}
      </Row>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});

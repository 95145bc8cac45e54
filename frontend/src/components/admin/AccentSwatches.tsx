/** The preset accent colours. */
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ACCENT_SWATCHES } from '../../styles/palette';
import { MIN_TARGET_SIZE, RADIUS } from '../../styles/tokens';
import { selectForegroundColor } from '../../utils/contrast';
import Icon from '../common/Icon';
import PressableScale from '../common/PressableScale';
import Row from '../common/Row';

interface AccentSwatchesProps {
  selectedColor: string | null;
  onSelect: (color: string) => void;
}

export default function AccentSwatches({
  selectedColor,
  onSelect,
}: AccentSwatchesProps): ReactElement {
  return (
    <Row wrap accessibilityRole="radiogroup">
      {ACCENT_SWATCHES.map(({ name, color }) => (
        <PressableScale
          key={color}
          accessibilityRole="radio"
          accessibilityLabel={name}
          aria-checked={color === selectedColor}
          onPress={() => onSelect(color)}
          style={[styles.swatch, { backgroundColor: color }]}
        >
          {color === selectedColor && (
            <Icon name="checkmark" size={24} color={selectForegroundColor(color)} />
          )}
        </PressableScale>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  swatch: {
    flexBasis: '17%',
    flexGrow: 1,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
  },
});

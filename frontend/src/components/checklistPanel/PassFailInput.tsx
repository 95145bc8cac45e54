/** The three results of a pass or fail item. */

import type { ReactElement } from 'react';

import type { CheckResult } from '../../api';
import { useDevice } from '../../context/DeviceContext';
import { useTheme } from '../../context/WorkspaceThemeContext';
import { createStylesHook } from '../../hooks/createStylesHook';
import type { Tone } from '../../styles/theme';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../../styles/tokens';
import { CHECK_RESULT_LABELS } from '../../utils/checklistRules';
import AppText from '../common/AppText';
import PressableScale from '../common/PressableScale';
import Row from '../common/Row';
import type { ItemInputProps } from './itemInputProps';

const RESULT_OPTIONS: { result: CheckResult; tone: Tone }[] = [
  { result: 'pass', tone: 'success' },
  { result: 'fail', tone: 'error' },
  { result: 'not_checked', tone: 'warning' },
];

export default function PassFailInput({ item, answers }: ItemInputProps): ReactElement {
  const { haptics } = useDevice();
  const { tones } = useTheme();
  const styles = useStyles();

  /** A second tap clears an optional item. */
  function selectResult(result: CheckResult): void {
    haptics.trigger('light');
    const isCleared = result === item.result && !item.required;
    void answers.saveAnswer(item.id, { result: isCleared ? null : result });
  }

  return (
    <Row wrap accessibilityRole="radiogroup">
      {RESULT_OPTIONS.map(({ result, tone }) => {
        const isSelected = result === item.result;
        const selectedStyle = { borderColor: tones[tone].text, backgroundColor: tones[tone].tint };
        return (
          <PressableScale
            key={result}
            accessibilityRole="radio"
            accessibilityLabel={`${CHECK_RESULT_LABELS[result]}: ${item.label}`}
            aria-checked={isSelected}
            onPress={() => selectResult(result)}
            style={[styles.option, isSelected && selectedStyle]}
          >
            <AppText weight="600" align="center" tone={isSelected ? tone : 'primary'}>
              {CHECK_RESULT_LABELS[result]}
            </AppText>
          </PressableScale>
        );
      })}
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  option: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));

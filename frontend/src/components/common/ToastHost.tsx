/** Renders the toasts of `showToast` above every screen and sheet. A tap dismisses one. */

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import type { ToastConfig } from 'react-native-toast-message';

import { useTheme } from '../../context/WorkspaceThemeContext';
import { createStylesHook } from '../../hooks/createStylesHook';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { FLOATING_SHADOW } from '../../styles/palette';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../../styles/tokens';
import type { ToastTone } from '../../utils/toast';
import Icon from './Icon';
import { NOTICE_ICONS } from './noticeIcons';
import PressableScale from './PressableScale';
import RowText from './RowText';

interface ToastCardProps {
  tone: ToastTone;
  isVisible: boolean;
  text1?: string;
  text2?: string;
}

/** A toast is shown below the header's toolbar, so that Back and the actions stay pressable. */
const TOOLBAR_CLEARANCE = MIN_TARGET_SIZE + 2 * SPACING.sm + SPACING.xs;
const NO_ANIMATION = { type: 'timing', duration: 0 } as const;

const TOAST_CONFIG: ToastConfig = {
  success: (params) => <ToastCard tone="success" {...params} />,
  info: (params) => <ToastCard tone="info" {...params} />,
  warning: (params) => <ToastCard tone="warning" {...params} />,
  error: (params) => <ToastCard tone="error" {...params} />,
};

function ToastCard({ tone, isVisible, text1, text2 }: ToastCardProps): ReactElement {
  const { tones } = useTheme();
  const styles = useStyles();
  useAnnouncement(isVisible ? [text1, text2].filter(Boolean).join('. ') : undefined);
  return (
    <PressableScale
      accessibilityRole="alert"
      onPress={() => Toast.hide()}
      aria-hidden={!isVisible}
      style={[styles.card, { borderLeftColor: tones[tone].solid }]}
    >
      <View style={[styles.icon, { backgroundColor: tones[tone].tint }]}>
        <Icon name={NOTICE_ICONS[tone]} tone={tone} />
      </View>
      <RowText weight="600" title={text1 ?? ''} subtitle={text2} />
    </PressableScale>
  );
}

export default function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const animationConfig = useReducedMotion() ? NO_ANIMATION : undefined;
  return (
    <Toast
      config={TOAST_CONFIG}
      animationConfig={animationConfig}
      topOffset={insets.top + TOOLBAR_CLEARANCE}
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: SPACING.md,
    marginHorizontal: SPACING.lg,
    padding: SPACING.md,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderLeftWidth: 4,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: FLOATING_SHADOW,
  },
  icon: { padding: SPACING.sm, borderRadius: RADIUS.full },
}));

/** The standard list row: a card with an icon tile or avatar, title, subtitle and chevron. */

import type { ReactElement, ReactNode } from 'react';

import type { Tone } from '../../styles/theme';
import Card from './Card';
import Icon from './Icon';
import type { IconName } from './Icon';
import IconTile from './IconTile';
import Row from './Row';
import RowText from './RowText';

interface ListCardProps {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  onPress?: () => void;
  accessibilityLabel?: string;
  /** Spoken after the label. A pressable card is one element, so `trailing` and `children` are not. */
  spokenDetail?: string;
  children?: ReactNode;
}

export default function ListCard({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  onPress,
  accessibilityLabel = subtitle ? `${title}, ${subtitle}` : title,
  spokenDetail,
  children,
}: ListCardProps): ReactElement {
  return (
    <Card
      onPress={onPress}
      accessibilityLabel={onPress && accessibilityLabel}
      aria-valuetext={spokenDetail}
    >
      <Row gap="md">
        {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
        <RowText variant="title" numberOfLines={2} title={title} subtitle={subtitle} />
        {trailing ?? (onPress && <Icon name="chevron-forward" size={18} />)}
      </Row>
      {children}
    </Card>
  );
}

/** The activities of a job role. Each lists its SOPs, which open in the viewer. */

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Activity, SopSummary } from '../../api';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { SPACING } from '../../styles/tokens';
import { formatCount } from '../../utils/formatters';
import { indexById } from '../../utils/indexById';
import AppText from '../common/AppText';
import Column from '../common/Column';
import Section from '../common/Section';
import SettingsGroup from '../common/SettingsGroup';
import SettingsRow from '../common/SettingsRow';
import ToReadBadge from '../sops/ToReadBadge';

interface ActivityListProps {
  activities: Activity[];
  sops: SopSummary[];
}

export default function ActivityList({ activities, sops }: ActivityListProps): ReactElement | null {
  const navigation = useAppNavigation();
  if (activities.length === 0) return null;

  return (
    <Section title="Activities">
      {activities.map(({ id, name, sopIds }) => (
        <SettingsGroup key={id}>
          <Column gap="none" style={styles.heading}>
            <AppText accessibilityRole="header" variant="title">
              {name}
            </AppText>
            {sopIds.length === 0 && (
              <AppText variant="bodySmall" tone="secondary">
                No SOP yet
              </AppText>
            )}
          </Column>
          {sopIds
            .flatMap((sopId) => indexById(sops).get(sopId) ?? [])
            .map((sop) => (
              <SettingsRow
                key={sop.id}
                icon="footsteps-outline"
                title={sop.title}
                subtitle={formatCount(sop.stepCount, 'step')}
                trailing={sop.isAcknowledgementPending ? <ToReadBadge /> : undefined}
                aria-valuetext={sop.isAcknowledgementPending ? 'To read' : undefined}
                onPress={() => navigation.navigate('SopViewer', { sopId: sop.id })}
              />
            ))}
        </SettingsGroup>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});

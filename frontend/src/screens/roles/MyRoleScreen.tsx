/** The member's job role: responsibilities, activities with their SOPs, skills and KPIs. */

import type { ReactElement } from 'react';

import type { JobRole } from '../../api';
import LoadErrorBanner from '../../components/common/LoadErrorBanner';
import OfflineBanner from '../../components/common/OfflineBanner';
import QueryBoundary from '../../components/common/QueryBoundary';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import ScrollContent from '../../components/common/ScrollContent';
import Section from '../../components/common/Section';
import StatStrip from '../../components/common/StatStrip';
import RoleKpiSection from '../../components/kpis/RoleKpiSection';
import ActivityList from '../../components/roles/ActivityList';
import NoRoleState from '../../components/roles/NoRoleState';
import ResponsibilityList from '../../components/roles/ResponsibilityList';
import SkillList from '../../components/roles/SkillList';
import SopCard from '../../components/sops/SopCard';
import { useMyRole } from '../../hooks/useJobRoles';
import { useSops } from '../../hooks/useSops';
import { useSynchronize } from '../../hooks/useSynchronize';

function RoleStats({ jobRole: { activities, skills } }: { jobRole: JobRole }): ReactElement {
  return (
    <StatStrip
      stats={[
        { label: 'Activities', value: activities.length },
        { label: 'SOPs', value: new Set(activities.flatMap(({ sopIds }) => sopIds)).size },
        { label: 'Skills', value: skills.length },
      ]}
    />
  );
}

export default function MyRoleScreen(): ReactElement {
  const roleQuery = useMyRole();
  const sopsQuery = useSops();
  const sops = sopsQuery.data ?? [];
  const synchronize = useSynchronize();
  const jobRole = roleQuery.data?.jobRole;
  const pendingSops = sops.filter((sop) => sop.isAcknowledgementPending);

  return (
    <Screen>
      <ScreenHeader
        variant="tab"
        title={jobRole?.name ?? 'My role'}
        subtitle={jobRole ? 'My role' : undefined}
      >
        {jobRole && <RoleStats jobRole={jobRole} />}
      </ScreenHeader>
      <OfflineBanner />
      <QueryBoundary query={roleQuery}>
        {() => (
          <ScrollContent onRefresh={synchronize}>
            <LoadErrorBanner query={sopsQuery} subject="your SOPs" />
            {pendingSops.length > 0 && (
              <Section title="Read and confirm">
                {pendingSops.map((sop) => (
                  <SopCard key={sop.id} sop={sop} />
                ))}
              </Section>
            )}
            {jobRole ? (
              <>
                <ResponsibilityList responsibilities={jobRole.responsibilities} />
                <ActivityList activities={jobRole.activities} sops={sops} />
                <SkillList skills={jobRole.skills} />
                <RoleKpiSection />
              </>
            ) : (
              <NoRoleState />
            )}
          </ScrollContent>
        )}
      </QueryBoundary>
    </Screen>
  );
}

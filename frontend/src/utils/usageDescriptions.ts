/** Says what uses a job role or an SOP, and what deleting it does. */
import type { JobRoleUsage, SopUsage } from '../api';
import { formatCount } from './formatters';

function joinEffects(effects: (string | false)[], unusedText: string): string {
  const lines = effects.filter((effect) => effect !== false);
  return lines.length === 0 ? unusedText : lines.join('\n');
}

export function describeJobRoleUsage({ memberCount, inviteCount, kpiCount }: JobRoleUsage): string {
  const effects = joinEffects(
    [
      memberCount > 0 && `${formatCount(memberCount, 'member')} will be left without a role.`,
      inviteCount > 0 && `${formatCount(inviteCount, 'invite')} will no longer give it.`,
      kpiCount > 0 && `${formatCount(kpiCount, 'KPI')} will be archived, with the history kept.`,
    ],
    'Nobody has this role.',
  );
  return `${effects}\nIts SOPs and all tasks stay.`;
}

export function describeSopUsage({
  jobRoleNames,
  unfinishedTaskCount,
  seriesCount,
}: SopUsage): string {
  return joinEffects(
    [
      jobRoleNames.length > 0 && `It will be removed from ${jobRoleNames.join(', ')}.`,
      unfinishedTaskCount > 0 &&
        `${formatCount(unfinishedTaskCount, 'unfinished task')} will keep its steps.`,
      seriesCount > 0 && `${formatCount(seriesCount, 'repeating task')} will go on without it.`,
    ],
    'No job role or unfinished task uses it. Finished tasks keep its steps.',
  );
}

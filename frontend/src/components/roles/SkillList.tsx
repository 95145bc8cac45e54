/** The skills of a job role, each with a bar for its level. */

import type { ReactElement } from 'react';

import type { Skill } from '../../api';
import { describeSkillLevel, SKILL_LEVEL_NAMES } from '../../utils/skillLevels';
import Card from '../common/Card';
import ProgressBar from '../common/ProgressBar';
import Section from '../common/Section';

interface SkillListProps {
  skills: Skill[];
}

export default function SkillList({ skills }: SkillListProps): ReactElement | null {
  if (skills.length === 0) return null;
  return (
    <Section title="Skills">
      <Card>
        {skills.map(({ name, level }, index) => (
          <ProgressBar
            key={index}
            tone="violet"
            label={name}
            valueLabel={describeSkillLevel(level)}
            fraction={level / SKILL_LEVEL_NAMES.length}
          />
        ))}
      </Card>
    </Section>
  );
}

/** The responsibilities of a job role. */

import type { ReactElement } from 'react';

import AppText from '../common/AppText';
import Card from '../common/Card';
import Column from '../common/Column';
import Icon from '../common/Icon';
import Row from '../common/Row';
import Section from '../common/Section';

interface ResponsibilityListProps {
  responsibilities: string[];
}

export default function ResponsibilityList({
  responsibilities,
}: ResponsibilityListProps): ReactElement | null {
  if (responsibilities.length === 0) return null;
  return (
    <Section title="Responsibilities">
      <Card>
        {responsibilities.map((responsibility, index) => (
          <Row key={index} gap="md" align="flex-start">
            <Icon name="shield-checkmark-outline" size={20} tone="success" />
            <Column flex={1}>
              <AppText>{responsibility}</AppText>
            </Column>
          </Row>
        ))}
      </Card>
    </Section>
  );
}

/** Everything that a starter pack adds, to read before adding it. */
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { StarterPack } from '../../api';
import { useFormatters } from '../../hooks/useFormatters';
import { SPACING } from '../../styles/tokens';
import { formatCount } from '../../utils/formatters';
import { describeKpi } from '../../utils/kpiDisplay';
import ChecklistDefinitionRow from '../checklists/ChecklistDefinitionRow';
import AppText from '../common/AppText';
import Column from '../common/Column';
import Row from '../common/Row';
import SettingsGroup from '../common/SettingsGroup';
import SettingsRow from '../common/SettingsRow';
import ExpandableRow from './ExpandableRow';

interface StarterPackContentProps {
  pack: StarterPack;
}

interface TextListProps {
  texts: string[];
  heading?: string;
  isNumbered?: boolean;
}

function TextList({ texts, heading, isNumbered }: TextListProps): ReactElement {
  return (
    <Column gap="sm" style={styles.list}>
      {heading ? <AppText weight="600">{heading}</AppText> : null}
      {texts.map((text, index) => (
        <Row key={text} accessible align="flex-start">
          <AppText aria-hidden={!isNumbered} tone="accent" weight="600">
            {isNumbered ? `${index + 1}.` : '•'}
          </AppText>
          <AppText style={styles.text}>{text}</AppText>
        </Row>
      ))}
    </Column>
  );
}

export default function StarterPackContent({ pack }: StarterPackContentProps): ReactElement {
  const { formatNumber } = useFormatters();
  const { jobRoles, sops, checklistTemplates, playbookPage } = pack;
  return (
    <>
      <SettingsGroup title="Job roles">
        {jobRoles.map(({ name, responsibilities }) => (
          <ExpandableRow key={name} title={name}>
            <TextList texts={responsibilities} />
          </ExpandableRow>
        ))}
      </SettingsGroup>
      <SettingsGroup title="Checklist templates">
        {checklistTemplates.map(({ name, items }) => (
          <ExpandableRow key={name} title={name} subtitle={formatCount(items.length, 'item')}>
            {items.map((item) => (
              <ChecklistDefinitionRow key={item.label} item={item} />
            ))}
          </ExpandableRow>
        ))}
      </SettingsGroup>
      <SettingsGroup title="SOPs">
        {sops.map(({ title, steps }) => (
          <ExpandableRow key={title} title={title} subtitle={formatCount(steps.length, 'step')}>
            <TextList texts={steps} isNumbered />
          </ExpandableRow>
        ))}
      </SettingsGroup>
      <SettingsGroup title="KPIs">
        {jobRoles.flatMap(({ name, kpis }) =>
          kpis.map((kpi) => (
            <SettingsRow
              key={kpi.name}
              title={kpi.name}
              subtitle={`${name} · ${describeKpi(kpi, formatNumber)}`}
            />
          )),
        )}
      </SettingsGroup>
      <SettingsGroup title="Playbook page">
        <ExpandableRow title={playbookPage.title} subtitle={playbookPage.section}>
          {playbookPage.topics.map(({ heading, points }) => (
            <TextList key={heading} heading={heading} texts={points} />
          ))}
        </ExpandableRow>
      </SettingsGroup>
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  text: { flex: 1 },
});

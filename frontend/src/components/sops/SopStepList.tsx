/** The steps of one SOP version, with those marked that differ from `baseVersion`. */

import { useMemo } from 'react';
import type { ReactElement, ReactNode } from 'react';

import type { SopContent } from '../../hooks/sopQueries';
import { useSopContent } from '../../hooks/useSops';
import { formatCount } from '../../utils/formatters';
import { compareSteps } from '../../utils/sopChanges';
import AppText from '../common/AppText';
import Column from '../common/Column';
import IconLabel from '../common/IconLabel';
import List from '../common/List';
import StepCard from './StepCard';

interface SopStepListProps {
  sopId: string;
  content: SopContent;
  baseVersion: number | undefined;
  header: ReactNode;
  onRefresh: () => Promise<unknown>;
}

/** A longer title may be truncated in the header, so the list repeats it. */
const MAX_HEADER_TITLE_LENGTH = 32;

export default function SopStepList({
  sopId,
  content,
  baseVersion = content.version,
  header,
  onRefresh,
}: SopStepListProps): ReactElement {
  const { data: baseContent = content } = useSopContent(sopId, baseVersion);
  const comparedSteps = useMemo(
    () => compareSteps(baseContent.steps, content.steps),
    [baseContent.steps, content.steps],
  );
  const changeCount = comparedSteps.filter(({ change }) => change).length;

  return (
    <List
      data={comparedSteps}
      keyExtractor={({ step }) => step.id}
      getItemType={({ step }) => step.mediaType ?? 'text'}
      renderItem={({ item }) => <StepCard {...item} />}
      onRefresh={onRefresh}
      ListHeaderComponent={
        <Column>
          {content.title.length > MAX_HEADER_TITLE_LENGTH && (
            <AppText variant="title">{content.title}</AppText>
          )}
          {header}
          {baseContent.version < content.version && (
            <IconLabel
              icon="git-compare-outline"
              tone="warning"
              label={`${formatCount(changeCount, 'step')} changed since version ${baseContent.version}`}
            />
          )}
        </Column>
      }
    />
  );
}

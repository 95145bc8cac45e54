/** Leads a Manager or an Admin to Review while submissions wait there. */
import type { ReactElement } from 'react';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useReviewTasks, useUndecidedTasks } from '../../hooks/useReview';
import { formatCount } from '../../utils/formatters';
import Banner from '../common/Banner';

export default function ReviewBanner(): ReactElement | null {
  const navigation = useAppNavigation();
  const { data: tasks = [], hasNextPage } = useReviewTasks('direct');
  const taskCount = useUndecidedTasks(tasks).length;
  if (taskCount === 0) return null;

  const countText = hasNextPage ? `${taskCount}+ tasks` : formatCount(taskCount, 'task');
  return (
    <Banner
      variant="bar"
      icon="checkmark-done-outline"
      message={`${countText} to review`}
      action={{ label: 'Open Review', onPress: () => navigation.navigate('Review') }}
    />
  );
}

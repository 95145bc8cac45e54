/** What the card of each search result says, and which screen it opens. */

import type { SearchKind, SearchResults, TaskMatch } from '../../api';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAssetLookup } from '../../hooks/useAssets';
import { useFormatters } from '../../hooks/useFormatters';
import { useMemberLookup } from '../../hooks/useMembers';
import type { Tone } from '../../styles/theme';
import { ASSET_TYPES } from '../assets/assetTypes';
import type { IconName } from '../common/Icon';

export interface ResultContent {
  id: string;
  tile: { icon: IconName; tone: Tone };
  title: string;
  excerpt: string | null;
  details: (string | undefined)[];
  task?: TaskMatch;
  onPress: () => void;
}

export function useResultContents(results: SearchResults): Record<SearchKind, ResultContent[]> {
  const navigation = useAppNavigation();
  const { formatDateTime } = useFormatters();
  const { getMemberName } = useMemberLookup();
  const findAsset = useAssetLookup();

  return {
    tasks: results.tasks.items.map((task) => ({
      ...task,
      task,
      tile: { icon: task.recurrence === 'none' ? 'clipboard-outline' : 'repeat', tone: 'accent' },
      details: [
        formatDateTime(task.dueAt),
        getMemberName(task.assigneeId),
        findAsset(task.assetId)?.name,
      ],
      onPress: () => navigation.navigate('TaskDetail', { taskId: task.id }),
    })),
    comments: results.comments.items.map((comment) => ({
      ...comment,
      title: comment.taskTitle,
      tile: { icon: 'chatbubble-outline', tone: 'info' },
      details: [getMemberName(comment.authorId), formatDateTime(comment.createdAt)],
      onPress: () => navigation.navigate('TaskDetail', { taskId: comment.taskId }),
    })),
    sops: results.sops.items.map((sop) => ({
      ...sop,
      tile: { icon: 'footsteps-outline', tone: 'accent' },
      details: [],
      onPress: () => navigation.navigate('SopViewer', { sopId: sop.id }),
    })),
    playbookPages: results.playbookPages.items.map((page) => ({
      ...page,
      tile: { icon: 'document-text-outline', tone: 'accent' },
      details: [page.section],
      onPress: () => navigation.navigate('PlaybookPage', { pageId: page.id }),
    })),
    assets: results.assets.items.map(({ id, name, type, location }) => ({
      id,
      title: name,
      excerpt: location,
      tile: ASSET_TYPES[type],
      details: [ASSET_TYPES[type].label],
      onPress: () => navigation.navigate('AssetDetail', { assetId: id }),
    })),
  };
}

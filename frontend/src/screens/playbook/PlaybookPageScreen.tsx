/** The reader of one playbook page, in the app's theme. */

import type { ReactElement } from 'react';

import IconButton from '../../components/common/IconButton';
import OfflineBanner from '../../components/common/OfflineBanner';
import QueryBoundary from '../../components/common/QueryBoundary';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import Skeleton from '../../components/common/Skeleton';
import { useDevice } from '../../context/DeviceContext';
import { useTheme } from '../../context/WorkspaceThemeContext';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useDeletePlaybookPage, usePlaybookPage } from '../../hooks/usePlaybook';
import { useIsAdmin } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/types';
import { createPlaybookDocument } from '../../utils/playbookDocument';
import { showToast } from '../../utils/toast';

export default function PlaybookPageScreen({
  navigation,
  route,
}: ScreenProps<'PlaybookPage'>): ReactElement {
  const { pageId } = route.params;
  const { HtmlView } = useDevice();
  const theme = useTheme();
  const bottomInset = useBottomInset();
  const pageQuery = usePlaybookPage(pageId);
  const page = pageQuery.data;
  const canEdit = useIsAdmin();
  const { confirmDelete, isDeleting } = useDeletePlaybookPage(() => {
    showToast('success', 'Page deleted');
    navigation.goBack();
  });

  const actions = canEdit && page && (
    <>
      <IconButton
        variant="header"
        icon="create-outline"
        label="Edit page"
        onPress={() => navigation.push('PlaybookEditor', { pageId })}
      />
      <IconButton
        variant="header"
        icon="trash-outline"
        label="Delete page"
        isDisabled={isDeleting}
        onPress={() => confirmDelete(page)}
      />
    </>
  );

  return (
    <Screen>
      <ScreenHeader title={page?.section ?? 'Playbook'} actions={actions} />
      <OfflineBanner />
      <QueryBoundary
        query={pageQuery}
        skeleton={<Skeleton shape="paragraph" />}
        notFoundTitle="This page was deleted"
      >
        {(loadedPage) => (
          <HtmlView
            accessibilityLabel={`Page: ${loadedPage.title}`}
            html={createPlaybookDocument(loadedPage, theme, bottomInset)}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}

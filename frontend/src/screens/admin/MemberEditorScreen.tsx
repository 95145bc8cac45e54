/** One member, for an Admin to edit or remove. */
import type { ReactElement } from 'react';

import MemberForm from '../../components/admin/MemberForm';
import NotFoundState from '../../components/common/NotFoundState';
import QueryBoundary from '../../components/common/QueryBoundary';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import Skeleton from '../../components/common/Skeleton';
import { useMembers } from '../../hooks/useMembers';
import type { ScreenProps } from '../../navigation/types';

export default function MemberEditorScreen({ route }: ScreenProps<'MemberEditor'>): ReactElement {
  const membersQuery = useMembers();
  return (
    <Screen>
      <ScreenHeader title="Edit member" />
      <QueryBoundary query={membersQuery} skeleton={<Skeleton shape="field" />}>
        {(members) => {
          const member = members.find(({ id }) => id === route.params.memberId);
          return member ? (
            <MemberForm member={member} activeMembers={members} />
          ) : (
            <NotFoundState title="This member has left" />
          );
        }}
      </QueryBoundary>
    </Screen>
  );
}

/** The member directory. */
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { Member } from '../api';
import type { ApiClient } from '../services/apiClient';
import { listMembers } from '../services/memberService';
import { fetchAllPages } from '../services/pagination';
import type { QueryDefinition } from '../sync/cache/queryClient';
import type { PrefetchContext } from '../sync/cache/ReferencePrefetcher';
import { useApi } from './useApi';
import { useRecordLookup } from './useRecordLookup';
import { useCurrentMember } from './useSession';

interface MemberLookup {
  findMember: (memberId: string) => Member | undefined;
  getMemberName: (memberId: string) => string;
}

const MEMBERS_KEY = ['members'] as const;

function createMembersQuery(api: ApiClient): QueryDefinition<Member[]> {
  return { queryKey: MEMBERS_KEY, queryFn: () => fetchAllPages((page) => listMembers(api, page)) };
}

function selectActiveMembers(members: Member[]): Member[] {
  const { compare } = new Intl.Collator();
  return members
    .filter((member) => member.active)
    .sort((a, b) => compare(a.displayName, b.displayName));
}

export function prefetchMembers({ api, queryClient }: PrefetchContext): Promise<Member[]> {
  return queryClient.query(createMembersQuery(api));
}

/** Active members, by name. */
export function useMembers(): UseQueryResult<Member[]> {
  return useQuery({ ...createMembersQuery(useApi()), select: selectActiveMembers });
}

/** Covers former members too. */
export function useMemberLookup(): MemberLookup {
  const currentMember = useCurrentMember();
  const findRecord = useRecordLookup(createMembersQuery(useApi()));

  return useMemo(() => {
    const findMember = (memberId: string): Member | undefined =>
      memberId === currentMember.id ? currentMember : findRecord(memberId);
    return {
      findMember,
      getMemberName: (memberId) => findMember(memberId)?.displayName ?? 'Team member',
    };
  }, [currentMember, findRecord]);
}

/** Names of a member's directories, relative to the documents directory. */

export interface MemberDirectories {
  root: string;
  /** Copies of server data. Erased at sign-out. */
  cache: string;
  queries: string;
  downloads: string;
  /** One file per operation. Kept at sign-out, as are `uploads` and `drafts`. */
  outbox: string;
  uploads: string;
  drafts: string;
}

export function getMemberDirectories(memberId: string): MemberDirectories {
  const root = `members/${memberId}`;
  return {
    root,
    cache: `${root}/cache`,
    queries: `${root}/cache/queries`,
    downloads: `${root}/cache/downloads`,
    outbox: `${root}/outbox`,
    uploads: `${root}/uploads`,
    drafts: `${root}/drafts`,
  };
}

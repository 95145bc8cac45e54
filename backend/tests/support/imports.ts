/** Uploads CSV files to the import routes. */
import type { TestMember } from './workspaces.js';

export function uploadCsv(member: TestMember, path: string, content: string | Buffer) {
  return member.api.post(`/imports/${path}`).attach('file', Buffer.from(content), 'import.csv');
}

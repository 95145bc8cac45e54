/** Reads and writes playbook pages. */
import { sql } from 'kysely';
import { z } from 'zod';

import { toJsonb } from '../../db/expressions.js';
import { createPage, decodeCursor, type Page } from '../../db/pagination.js';
import { createFieldError, createNotFoundError } from '../../errors.js';
import { assertCurrentVersion } from '../../policies/versions.js';
import { idSchema, type PageQuery } from '../../schemas/common.js';
import {
  MAX_PAGE_BYTES,
  pageOrderSchema,
  type CreatePlaybookPageInput,
  type PlaybookOutlineInput,
  type PlaybookPage,
  type PlaybookPageSummary,
  type UpdatePlaybookPageInput,
} from '../../schemas/playbook.js';
import type { MemberContext } from '../context.js';
import { runTransaction } from '../transaction.js';
import { sanitizeHtml } from './sanitizeHtml.js';

const SUMMARY_COLUMNS = ['id', 'section', 'title', 'order', 'version', 'updatedAt'] as const;
const PAGE_COLUMNS = [...SUMMARY_COLUMNS, 'bodyHtml', 'editId'] as const;
const cursorSchema = z.tuple([pageOrderSchema, idSchema]);

/** The limit applies to the stored HTML, so that every stored page can be saved again. */
function prepareBodyHtml(html: string): string {
  const bodyHtml = sanitizeHtml(html);
  const byteCount = Buffer.byteLength(bodyHtml);
  if (byteCount > MAX_PAGE_BYTES) {
    throw createFieldError(
      'LIMIT_EXCEEDED',
      'bodyHtml',
      `bodyHtml of ${byteCount} bytes exceeds ${MAX_PAGE_BYTES} bytes`,
    );
  }
  return bodyHtml;
}

export async function listPlaybookPages(
  { db, caller }: MemberContext,
  { cursor, limit }: PageQuery,
): Promise<Page<PlaybookPageSummary>> {
  let query = db
    .selectFrom('playbookPages')
    .select(SUMMARY_COLUMNS)
    .where('workspaceId', '=', caller.workspaceId)
    .orderBy('order')
    .orderBy('id')
    .limit(limit + 1);
  if (cursor) {
    const [order, id] = decodeCursor(cursor, cursorSchema);
    query = query.where(sql<boolean>`("order", id) > (${order}, ${id})`);
  }
  return createPage(await query.execute(), limit, (page) => [page.order, page.id]);
}

export function getPlaybookPage({ db, caller }: MemberContext, id: string): Promise<PlaybookPage> {
  return db
    .selectFrom('playbookPages')
    .select(PAGE_COLUMNS)
    .where((eb) => eb.and({ workspaceId: caller.workspaceId, id }))
    .executeTakeFirstOrThrow(() => createNotFoundError('playbook page', id));
}

export async function createPlaybookPage(
  { db, caller, clock }: MemberContext,
  input: CreatePlaybookPageInput,
): Promise<PlaybookPage> {
  const nextOrder = sql<number>`(
    select coalesce(max("order") + 1, 0) from playbook_pages where workspace_id = ${caller.workspaceId}
  )`;
  return db
    .insertInto('playbookPages')
    .values({
      ...input,
      workspaceId: caller.workspaceId,
      bodyHtml: prepareBodyHtml(input.bodyHtml),
      order: input.order ?? nextOrder,
      updatedAt: clock.now(),
    })
    .returning(PAGE_COLUMNS)
    .executeTakeFirstOrThrow();
}

export async function updatePlaybookPage(
  context: MemberContext,
  id: string,
  { baseVersion, editId, ...input }: UpdatePlaybookPageInput,
): Promise<PlaybookPage> {
  const key = { workspaceId: context.caller.workspaceId, id };
  const bodyHtml = input.bodyHtml && prepareBodyHtml(input.bodyHtml);
  return runTransaction(context, async ({ db, clock }) => {
    const page = await db
      .selectFrom('playbookPages')
      .select(['id', 'version', 'editId'])
      .where((eb) => eb.and(key))
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(() => createNotFoundError('playbook page', id));
    assertCurrentVersion(page, { baseVersion, editId });
    return db
      .updateTable('playbookPages')
      .set({
        ...input,
        bodyHtml,
        editId: editId ?? null,
        version: page.version + 1,
        updatedAt: clock.now(),
      })
      .where((eb) => eb.and(key))
      .returning(PAGE_COLUMNS)
      .executeTakeFirstOrThrow();
  });
}

export async function deletePlaybookPage({ db, caller }: MemberContext, id: string): Promise<void> {
  await db
    .deleteFrom('playbookPages')
    .where((eb) => eb.and({ workspaceId: caller.workspaceId, id }))
    .returning('id')
    .executeTakeFirstOrThrow(() => createNotFoundError('playbook page', id));
}

/** Pages that are not listed stay as they are, and ids of deleted pages are ignored. */
export async function replacePlaybookOutline(
  { db, caller }: MemberContext,
  { sections }: PlaybookOutlineInput,
): Promise<void> {
  const entries = sections
    .flatMap(({ name, pageIds }) => pageIds.map((id) => ({ id, section: name })))
    .map((entry, order) => ({ ...entry, order }));
  await sql`
    update playbook_pages set section = entry.section, "order" = entry."order"
    from jsonb_to_recordset(${toJsonb(entries)}) as entry (id uuid, section text, "order" integer)
    where (playbook_pages.workspace_id, playbook_pages.id) = (${caller.workspaceId}, entry.id)
  `.execute(db);
}

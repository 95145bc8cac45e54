-- Search by word prefix over tasks, comments, SOPs, playbook pages and assets.

create extension if not exists unaccent;

-- Removes accents and case, and replaces each punctuation mark with a space. The ICU collation makes
-- the result independent of the database's locale.
create function fold_search_text(content text) returns text stable parallel safe
return regexp_replace(
  replace(
    lower(normalize(unaccent('unaccent', normalize(content, nfkd)), nfc) collate "und-x-icu"),
    'ς', 'σ'
  ),
  '[\u0001-/:-@\[-`{-\u00bf\u060c\u061b\u061f\u0964\u0965\u2000-\u206f\u3000-\u303f\ufe0f]', ' ', 'g'
);

-- Kana, ideographs and emoji are written without spaces, so each counts as a word. The two limits
-- keep a tsvector below its maximum of 1 MB.
create function split_search_words(content text) returns setof text stable parallel safe
begin atomic
  select left(word, 24)
  from string_to_table(regexp_replace(
    fold_search_text(content), '[\u2600-\u27bf\u3040-\u9fff\U0001f000-\U0003ffff]', ' \& ', 'g'
  ), ' ') with ordinality as words (word, word_index)
  where word <> ''
  group by 1 order by min(word_index) limit 10000;
end;

-- A lexeme starts with part of workspace_id, so that a prefix scan of a GIN index skips the words of
-- other workspaces. This is not access control. PL/pgSQL caches the plan between statements.
create function to_search_vector(workspace_id uuid, content text) returns tsvector
language plpgsql immutable cost 5000 set search_path from current as $$
begin
  return array_to_tsvector(array(
    select right(workspace_id::text, 8) || word from split_search_words(content) as word
  ));
end $$;

-- Requires every word of search_text as a prefix. Null if search_text has no word.
create function to_search_query(workspace_id uuid, search_text text) returns tsquery
language plpgsql stable as $$
begin
  return (
    select string_agg(quote_literal(right(workspace_id::text, 8) || word) || ':*', ' & ')::tsquery
    from split_search_words(search_text) as word
  );
end $$;

-- The text around the first word of search_text that content contains, or null.
create function get_search_excerpt(content text, search_text text) returns text
language plpgsql stable strict as $$
declare
  -- A word has no ASCII punctuation, and therefore no metacharacter.
  pattern constant text := '(^|[^a-z0-9])('
    || (select string_agg(word, '|') from split_search_words(search_text) as word) || ')';
  line text;
  match_index integer;
begin
  foreach line in array string_to_array(content, E'\n') loop
    match_index := regexp_instr(fold_search_text(line), pattern);
    continue when match_index = 0;
    if match_index > 40 then
      line := '…' || regexp_replace(substr(line, match_index - 30), '^\S{0,20}\s', '');
    end if;
    return trim(case when length(line) > 160 then left(line, 160) || '…' else line end);
  end loop;
  return null;
end $$;

-- Tasks. A search group is a one-off task, or the tasks of one series or KPI that have the same text
-- and the same visibility columns. The text is indexed once per group.

alter table tasks add column search_group_id uuid not null generated always as (md5(
  workspace_id::text || coalesce(series_id, kpi_id, id)::text || assignee_id::text
    || creator_id::text || is_private::text || title || E'\n' || description
)::uuid) stored;

create index tasks_search_group_id_index on tasks (search_group_id, due_at);

create table task_search_groups (
  workspace_id uuid not null references workspaces on delete cascade,
  id uuid primary key,
  is_recurring boolean not null,
  is_private boolean not null,
  assignee_id uuid not null,
  creator_id uuid not null,
  kpi_id uuid,
  -- For a private group, every member who has followed one of its tasks.
  follower_ids uuid[] not null default '{}',
  created_at timestamptz(3) not null,
  search_vector tsvector not null
);

-- Every search reads a GIN index's whole pending list, so the lists have the minimum size of 64 kB.
create index task_search_groups_series_index on task_search_groups using gin (search_vector)
  with (gin_pending_list_limit = 64) where is_recurring and kpi_id is null;
create index task_search_groups_kpi_index on task_search_groups using gin (search_vector)
  with (gin_pending_list_limit = 64) where kpi_id is not null;
create index task_search_groups_kpi_assignee_id_index on task_search_groups (assignee_id)
  where kpi_id is not null;
create index task_search_groups_kpi_follower_ids_index on task_search_groups using gin (follower_ids)
  with (gin_pending_list_limit = 64) where kpi_id is not null;
create index task_search_groups_one_off_index on task_search_groups using gin (search_vector)
  with (gin_pending_list_limit = 64) where not is_recurring;
create index task_search_groups_created_at_index
  on task_search_groups (workspace_id, is_recurring, created_at);

create function insert_search_group(task tasks) returns void language plpgsql as $$
begin
  if exists (select from task_search_groups where id = task.search_group_id) then
    return;
  end if;
  insert into task_search_groups (
    workspace_id, id, is_recurring, is_private, assignee_id, creator_id, kpi_id, created_at,
    search_vector
  ) values (
    task.workspace_id, task.search_group_id, coalesce(task.series_id, task.kpi_id) is not null,
    task.is_private, task.assignee_id, task.creator_id, task.kpi_id, task.created_at,
    to_search_vector(task.workspace_id, task.title || ' ' || task.description)
  ) on conflict do nothing;
end $$;

create function add_search_group_follower(task tasks, member_id uuid) returns void
language plpgsql as $$
begin
  if task.is_private then
    perform insert_search_group(task);
    update task_search_groups set follower_ids = follower_ids || member_id
    where id = task.search_group_id and member_id <> all(follower_ids);
  end if;
end $$;

create function index_task() returns trigger language plpgsql as $$
begin
  if tg_op <> 'DELETE' then
    perform insert_search_group(new);
  end if;
  if tg_op = 'UPDATE' then
    perform add_search_group_follower(new, member_id) from task_followers
    where workspace_id = new.workspace_id and task_id = new.id;
  end if;
  -- An empty recurring group is kept, because a concurrent transaction may be adding a task to it.
  if tg_op <> 'INSERT' then
    delete from task_search_groups where id = old.search_group_id and not is_recurring;
  end if;
  return null;
end $$;

create trigger tasks_search_trigger after insert or delete on tasks
  for each row execute function index_task();
create trigger tasks_search_update_trigger after update of search_group_id on tasks
  for each row when (old.search_group_id <> new.search_group_id) execute function index_task();

create function index_task_follower() returns trigger language plpgsql as $$
begin
  perform add_search_group_follower(tasks, new.member_id) from tasks
  where workspace_id = new.workspace_id and id = new.task_id;
  return null;
end $$;

create trigger task_followers_search_trigger after insert on task_followers
  for each row execute function index_task_follower();

-- Comments.

alter table comments add column search_vector tsvector not null
  generated always as (to_search_vector(workspace_id, body)) stored;

create index comments_search_index on comments using gin (search_vector)
  with (gin_pending_list_limit = 64);
create index comments_created_at_index on comments (workspace_id, created_at);

-- SOPs. Only the current version is indexed.

alter table sops add column search_vector tsvector not null default '';

create index sops_search_index on sops using gin (search_vector) with (fastupdate = off);

create function get_sop_text(workspace_id uuid, sop_id uuid, version integer) returns text stable
return (
  select string_agg(text, E'\n' order by "order") from sop_steps
  where (workspace_id, sop_id, version) = ($1, $2, $3)
);

create function index_sop() returns trigger language plpgsql as $$
begin
  update sops set search_vector =
    to_search_vector(workspace_id, concat_ws(' ', title, get_sop_text(workspace_id, id, version)))
  where workspace_id = new.workspace_id and id = new.id;
  return null;
end $$;

-- Deferred, because a transaction writes the steps after the SOP row.
create constraint trigger sops_search_trigger after insert or update of title, version on sops
  initially deferred for each row execute function index_sop();

-- Playbook pages.

-- The text of sanitized HTML, with one line per block.
create function convert_html_to_text(html text) returns text immutable
return replace(replace(replace(replace(replace(replace(
  regexp_replace(
    regexp_replace(html, '</?(a|b|strong|i|em|u|s|del|sub|sup|code)( [^>]*)?>', '', 'g'),
    '<[^>]*>', E'\n', 'g'
  ),
  '&nbsp;', ' '), '&lt;', '<'), '&gt;', '>'), '&quot;', '"'), '&#39;', ''''), '&amp;', '&');

alter table playbook_pages add column search_vector tsvector not null generated always as (
  to_search_vector(workspace_id, title || ' ' || convert_html_to_text(body_html))
) stored;

create index playbook_pages_search_index on playbook_pages using gin (search_vector)
  with (fastupdate = off);

-- Assets. The name is also indexed without separators, so that "ab12cde" finds "AB12 CDE".

alter table assets add column search_vector tsvector not null generated always as (
  to_search_vector(workspace_id, name || ' ' || translate(name, ' -./', '') || ' ' || location)
) stored;

create index assets_search_index on assets using gin (search_vector) with (fastupdate = off);

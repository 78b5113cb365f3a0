create table posts (
  id bigint generated always as identity primary key,
  -- Null on the stub that remains after the author's account is purged.
  author_id bigint references users on delete set null,
  client_id uuid,
  text text not null default '',
  -- Attachments never change, so a copy here saves a join on every read.
  media jsonb not null default '[]',
  fragrance_ids text[] not null default '{}',
  tags text[] not null default '{}',
  reply_to_id bigint references posts,
  repost_of_id bigint references posts,
  quote_of_id bigint references posts,
  like_count integer not null default 0,
  reply_count integer not null default 0,
  repost_count integer not null default 0,
  state text not null default 'visible'
    check (state in ('visible', 'hidden', 'deleted')),
  hidden_reason text,
  -- Unlocks a hidden post's media URLs. Sent only to its author and moderators.
  hidden_media_key uuid,
  created_at timestamptz(3) not null default now(),
  created_hour timestamptz not null
    generated always as (date_bin('1 hour', created_at, 'epoch')) stored,
  -- The numerator of the For you score.
  engagement integer not null
    generated always as (like_count + 2 * reply_count + 2 * repost_count + 1) stored,
  unique (author_id, client_id)
);
create unique index posts_reposts on posts (repost_of_id, author_id)
  where repost_of_id is not null;
create index posts_quotes on posts (quote_of_id) where quote_of_id is not null;
create index posts_replies on posts (reply_to_id, created_at, id)
  where reply_to_id is not null;
create index posts_by_author on posts (author_id, created_at, id)
  include (reply_to_id, repost_of_id) where state <> 'deleted';
create index posts_by_time on posts (created_at, id)
  include (author_id, reply_to_id) where state = 'visible';
create index posts_ranked on posts (created_hour, engagement)
  include (id, author_id, created_at, fragrance_ids)
  where state = 'visible' and reply_to_id is null and repost_of_id is null;

create function update_parent_counts() returns trigger language plpgsql as $$
declare
  delta integer := coalesce(new.state = 'visible', false)::integer
    - coalesce(old.state = 'visible', false)::integer;
begin
  if delta <> 0 then
    update posts set reply_count = reply_count + delta
    where id = coalesce(new.reply_to_id, old.reply_to_id);
    update posts set repost_count = repost_count + delta
    where id = coalesce(new.repost_of_id, old.repost_of_id);
  end if;
  return null;
end $$;
create trigger update_parent_counts
  after insert or update of state or delete on posts
  for each row execute function update_parent_counts();

-- An index from a tag or a fragrance id to its visible posts, in time order.
create table post_topics (
  post_id bigint not null references posts on delete cascade,
  kind text collate "C" not null check (kind in ('tag', 'fragrance')),
  topic text collate "C" not null,
  author_id bigint not null,
  created_at timestamptz(3) not null,
  primary key (kind, topic, created_at, post_id) include (author_id)
);
create index post_topics_by_post on post_topics (post_id);

create function update_post_topics() returns trigger language plpgsql as $$
begin
  delete from post_topics where post_id = new.id;
  if new.state = 'visible' then
    insert into post_topics
    select new.id, 'tag', unnest(new.tags), new.author_id, new.created_at
    union
    select new.id, 'fragrance', unnest(new.fragrance_ids), new.author_id, new.created_at;
  end if;
  return null;
end $$;
create trigger update_post_topics
  after insert or update of state, tags, fragrance_ids, created_at on posts
  for each row execute function update_post_topics();

create table trends (
  kind text collate "C" not null,
  topic text collate "C" not null,
  score integer not null,
  primary key (kind, topic)
);

create table likes (
  user_id bigint not null references users on delete cascade,
  post_id bigint not null references posts on delete cascade,
  created_at timestamptz(3) not null default now(),
  primary key (user_id, post_id)
);
create index likes_by_post on likes (post_id, user_id);

create function update_like_count() returns trigger language plpgsql as $$
begin
  update posts
  set like_count = like_count + case tg_op when 'INSERT' then 1 else -1 end
  where id = coalesce(new.post_id, old.post_id);
  return null;
end $$;
create trigger update_like_count after insert or delete on likes
  for each row execute function update_like_count();

create table bookmarks (
  user_id bigint not null references users on delete cascade,
  post_id bigint not null references posts on delete cascade,
  created_at timestamptz(3) not null default now(),
  primary key (post_id, user_id)
);
create index bookmarks_by_user on bookmarks (user_id, created_at, post_id);

create table media (
  id uuid primary key default gen_random_uuid(),
  owner_id bigint references users on delete set null,
  post_id bigint references posts,
  -- Null while the upload is being processed.
  kind text check (kind in ('photo', 'video')),
  file_name text,
  width integer,
  height integer,
  duration_s integer,
  created_at timestamptz not null default now()
);
create index media_by_owner on media (owner_id);
create index media_by_post on media (post_id);
alter table users add foreign key (avatar_id) references media on delete set null;

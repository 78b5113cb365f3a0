alter table posts add hidden_at timestamptz(3);
create index posts_hidden on posts (hidden_at, id) where state = 'hidden';

create table reports (
  id bigint generated always as identity primary key,
  reporter_id bigint references users on delete set null,
  -- The reported account, or the author of the reported post.
  user_id bigint not null references users on delete cascade,
  -- Null when the report is about the account itself.
  post_id bigint references posts on delete cascade,
  reason text not null,
  state text not null default 'open'
    check (state in ('open', 'actioned', 'dismissed')),
  created_at timestamptz(3) not null default now()
);
create unique index reports_open_by_target
  on reports (user_id, coalesce(post_id, 0), reporter_id) where state = 'open';
create index reports_open_by_time on reports (created_at, id) where state = 'open';
create index reports_by_reporter on reports (reporter_id);
create index reports_by_user on reports (user_id);
create index reports_by_post on reports (post_id);

-- A deleted post has no content left to review.
create function delete_open_reports() returns trigger language plpgsql as $$
begin
  delete from reports where post_id = new.id and state = 'open';
  return null;
end $$;
create trigger delete_open_reports after update of state on posts
  for each row when (new.state = 'deleted') execute function delete_open_reports();

-- Members appear by id only, so an entry is anonymous once they are purged.
create table moderation_log (
  id bigint generated always as identity primary key,
  moderator_id bigint references users on delete set null,
  action text not null,
  user_id bigint references users on delete set null,
  post_id bigint references posts on delete set null,
  fragrance_id text references fragrances,
  -- The reason given, or the names of the library entries.
  detail text,
  created_at timestamptz(3) not null default now()
);
create index moderation_log_by_time on moderation_log (created_at, id);
create index moderation_log_by_user on moderation_log (user_id, created_at, id);
create index moderation_log_by_moderator on moderation_log (moderator_id);
create index moderation_log_by_post on moderation_log (post_id);
create index moderation_log_by_fragrance on moderation_log (fragrance_id);

create index users_staff on users (created_at, id) where is_official or is_moderator;

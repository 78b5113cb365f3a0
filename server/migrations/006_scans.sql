-- A row lets a confirmation be checked and counted once. The photo is not stored.
create table scans (
  id uuid primary key default gen_random_uuid(),
  user_id bigint not null references users on delete cascade,
  candidate_ids text[] not null,
  is_confirmed boolean not null default false,
  created_at timestamptz not null default now()
);
create index scans_by_user on scans (user_id);

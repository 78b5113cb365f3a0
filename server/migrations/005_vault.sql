-- Every change to a Vault locks its row here and takes the next revision, so
-- revisions commit in order and a phone can pull all that follow the last it saw.
create table vaults (
  owner_id bigint primary key references users on delete cascade,
  revision integer not null default 0,
  commit_id uuid
);

-- Revision numbers repeat after a restore from backup, but these ids do not. A
-- phone whose last commit is not listed holds changes that the server has lost.
create table vault_commits (
  owner_id bigint not null references users on delete cascade,
  id uuid not null default gen_random_uuid(),
  created_at timestamptz not null default now(),
  primary key (owner_id, id)
);

create function record_vault_commit() returns trigger language plpgsql as $$
begin
  insert into vault_commits (owner_id) values (new.owner_id)
  returning id into new.commit_id;
  return new;
end $$;

create trigger record_vault_commit before update on vaults
  for each row when (new.revision <> old.revision)
  execute function record_vault_commit();

-- Phones choose record ids, so each key includes the owner.
-- field_timestamps holds, per field, the updatedAt of the write that set it.
create table private_fragrances (
  owner_id bigint not null references users on delete cascade,
  id uuid not null,
  name text not null,
  house text not null,
  concentration text,
  kind text not null,
  retail_price_per_ml numeric,
  accords text[] not null,
  is_suggested boolean not null,
  merged_into_id text references fragrances,
  created_at timestamptz(3) not null default now(),
  field_timestamps jsonb not null,
  revision integer not null,
  primary key (id, owner_id)
);
create index private_fragrances_by_revision on private_fragrances (owner_id, revision);
create index private_fragrances_suggested on private_fragrances (created_at)
  where is_suggested;
create index private_fragrances_by_merge on private_fragrances (merged_into_id)
  where merged_into_id is not null;

create table bottles (
  owner_id bigint not null references users on delete cascade,
  id uuid not null,
  -- The id of a library fragrance, or of one of the owner's private fragrances.
  fragrance_id text not null,
  format text not null,
  status text not null,
  size_ml numeric(7, 2) not null,
  fill_pct integer not null,
  purchase_price numeric(11, 2),
  currency text not null,
  is_favorite boolean not null,
  notes text not null,
  is_deleted boolean not null,
  created_at timestamptz(3) not null,
  updated_at timestamptz(3) not null,
  field_timestamps jsonb not null,
  revision integer not null,
  primary key (id, owner_id)
);
create index bottles_by_revision on bottles (owner_id, revision);
create index bottles_by_fragrance on bottles (fragrance_id);
create index bottles_owned on bottles (owner_id, fragrance_id)
  where status = 'owned' and not is_deleted;

create view owned_bottles as
  select * from bottles where status = 'owned' and not is_deleted;
create view owned_fragrances as select owner_id, fragrance_id from owned_bottles;

create table wears (
  owner_id bigint not null,
  id uuid not null,
  bottle_id uuid not null,
  date date not null,
  note text not null,
  is_deleted boolean not null,
  field_timestamps jsonb not null,
  revision integer not null,
  primary key (id, owner_id),
  foreign key (bottle_id, owner_id) references bottles on delete cascade
);
create index wears_by_revision on wears (owner_id, revision);
create index wears_by_bottle on wears (bottle_id, owner_id);

-- A replayed write from a fast clock would be clamped to a later time than at
-- first, and overwrite newer edits. Its id here makes the replay a no-op.
create table applied_vault_writes (
  owner_id bigint not null references users on delete cascade,
  id uuid not null,
  applied_at timestamptz not null default now(),
  primary key (owner_id, id)
);

create table value_snapshots (
  owner_id bigint not null references users on delete cascade,
  date date not null,
  total_value numeric not null,
  primary key (owner_id, date)
);

create table houses (
  id text primary key,
  name text not null,
  aliases text[] not null default '{}',
  version integer not null
);

create table fragrances (
  id text primary key,
  house_id text not null references houses,
  name text not null,
  concentration text,
  year integer,
  kind text not null check (kind in ('fragrance', 'home', 'candle')),
  tier text not null check (tier in ('designer', 'niche', 'luxury', 'clone')),
  retail_price_per_ml numeric(10, 4) not null,
  popularity integer not null default 1,
  accords text[] not null,
  notes text[] not null,
  dims float8[] not null,
  label_keywords text[] not null default '{}',
  alternative_to text[] not null default '{}',
  is_retired boolean not null default false,
  merged_into_id text references fragrances,
  -- Set by every moderator write. The library loader skips these rows.
  edited_at timestamptz,
  version integer not null
);

-- Each server process caches the library. Every write takes the next version
-- and stamps its rows with it, so a process reloads only the rows that changed.
create table library_version (version integer not null, files_hash text);
insert into library_version (version) values (0);

create function increment_library_version() returns trigger language plpgsql as $$
begin
  update library_version set version = version + 1;
  return null;
end $$;
create trigger increment_library_version
  before insert or update on fragrances
  execute function increment_library_version();
create trigger increment_library_version
  before insert or update on houses
  execute function increment_library_version();

create function stamp_library_version() returns trigger language plpgsql as $$
begin
  new.version := (select version from library_version);
  return new;
end $$;
create trigger stamp_library_version before insert or update on fragrances
  for each row execute function stamp_library_version();
create trigger stamp_library_version before insert or update on houses
  for each row execute function stamp_library_version();

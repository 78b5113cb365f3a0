create table bottles (
  id uuid primary key,
  owner_id bigint not null references users on delete cascade,
  fragrance_id text not null
);
create index bottles_by_owner on bottles (owner_id, fragrance_id);

create view owned_fragrances as select owner_id, fragrance_id from bottles;

create table list_item (
  member_id uuid not null references member on delete cascade,
  -- Chosen by the phone, and so unique only within one member's list.
  id uuid not null,
  text text not null check (char_length(text) between 1 and 120),
  qty text,
  checked boolean not null,
  -- No foreign keys: an offline phone may refer to content that has since been removed.
  product_id uuid,
  recipe_id uuid,
  deleted boolean not null,
  updated_at timestamptz not null,
  -- The last future timestamps that the server replaced with its own time.
  skewed_timestamps timestamptz[] not null default '{}',
  primary key (member_id, id)
);
create index on list_item (member_id) where not deleted;

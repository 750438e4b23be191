create type receipt_line_kind as enum ('item', 'discount', 'deposit');
create type usage_state as enum ('unused', 'used', 'frozen');
create type points_entry_kind as enum ('receipt', 'voucher', 'withdrawal', 'adjustment');

-- Cents paid for goods that do not yet make a whole point.
alter table card add carried_cents integer not null default 0 check (carried_cents >= 0);

create table replaced_card_number (
  number text primary key,
  card_id uuid not null references card on delete cascade
);
create index on replaced_card_number (card_id);

create table receipt (
  id uuid primary key default gen_random_uuid(),
  member_id uuid not null references member on delete cascade,
  store_id uuid not null references store,
  reference text not null,
  -- Tells a repeat from another sale that reuses the reference.
  content_hash bytea not null,
  purchased_at timestamptz not null,
  received_at timestamptz not null,
  total_cents integer not null,
  -- total_cents without deposits.
  goods_cents integer not null,
  saved_cents bigint not null,
  item_count integer not null,
  points_earned integer not null,
  unique (store_id, reference)
);
create index on receipt (member_id, purchased_at, id);
create index on receipt (member_id, received_at);

-- A line holds no product id. It is matched to product_alias when read, so that an alias added
-- later also links old receipts.
create table receipt_line (
  receipt_id uuid not null references receipt on delete cascade,
  position integer not null,
  kind receipt_line_kind not null,
  qty double precision not null check (qty >= 0),
  unit_cents integer,
  saved_cents integer not null,
  amount_cents integer not null,
  unit text,
  code text,
  label text not null,
  -- label after normalizeSearchText.
  search_label text not null,
  primary key (receipt_id, position)
);

create table product_usage (
  receipt_id uuid not null references receipt on delete cascade,
  product_id uuid not null references product on delete cascade,
  state usage_state not null,
  primary key (receipt_id, product_id)
);

-- Append-only. A card's entries add up to card.points.
create table points_entry (
  id bigint primary key generated always as identity,
  card_id uuid not null references card on delete cascade,
  kind points_entry_kind not null,
  points integer not null check (points <> 0),
  receipt_id uuid unique references receipt on delete cascade,
  -- A voucher's title, or the reason for an adjustment.
  note text,
  created_at timestamptz not null,
  check ((kind = 'receipt') = (receipt_id is not null)),
  check ((kind = 'receipt') = (note is null))
);
create index on points_entry (card_id, id);

-- A sale that spent a reward or was cancelled. Its row lock orders the two.
create table till_sale (
  id uuid primary key default gen_random_uuid(),
  store_id uuid not null references store,
  reference text not null,
  is_cancelled boolean not null,
  unique (store_id, reference)
);

alter table reward
  -- Set only on a voucher that was exchanged for points.
  add points_cost integer check (points_cost > 0),
  add sale_id uuid references till_sale;
create index on reward (sale_id) where sale_id is not null;

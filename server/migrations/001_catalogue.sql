create type department as enum ('produce', 'grocery', 'cheese', 'butcher', 'fish');
create type storage_place as enum ('fridge', 'counter', 'cupboard');
create type product_alias_kind as enum ('code', 'label');

create table store (
  id uuid primary key default gen_random_uuid(),
  code text not null unique,
  name text not null,
  address_lines text[] not null,
  postcode text not null,
  city text not null,
  lat double precision not null check (lat between -90 and 90),
  lng double precision not null check (lng between -180 and 180),
  time_zone text not null,
  hours jsonb not null,
  exceptions jsonb not null,
  notices text[] not null,
  is_archived boolean not null default false
);

create table postcode (
  country text not null,
  code text not null,
  place_name text not null,
  -- place_name after getPlaceKey.
  search_name text not null,
  lat double precision not null,
  lng double precision not null,
  primary key (code, country, place_name)
);
create index on postcode (search_name text_pattern_ops);

create table product (
  id uuid primary key default gen_random_uuid(),
  code text not null unique,
  name text not null,
  department department not null,
  origin text not null,
  unit text not null,
  price_cents integer not null check (price_cents >= 0),
  portion_label text not null,
  portion_value_cents integer not null check (portion_value_cents >= 0),
  description text not null,
  season_months integer[] not null,
  tips text not null,
  advice jsonb not null,
  storage storage_place not null,
  shelf_life_days integer check (shelf_life_days >= 0),
  freezer_months integer check (freezer_months > 0),
  image_key text,
  is_archived boolean not null default false
);

-- Every code and label by which a till names a product, product.code included.
create table product_alias (
  kind product_alias_kind not null,
  value text not null check (value <> ''),
  product_id uuid not null references product on delete cascade,
  primary key (kind, value)
);
create index on product_alias (product_id);

create table offer (
  id uuid primary key default gen_random_uuid(),
  product_id uuid not null references product,
  title text not null,
  price_cents integer not null,
  regular_price_cents integer not null,
  valid_from date not null,
  valid_to date not null,
  -- Empty for every store, future ones included.
  store_ids uuid[] not null,
  check (price_cents >= 0 and price_cents < regular_price_cents),
  check (valid_from <= valid_to)
);
create index on offer (valid_to);
create index on offer (product_id, valid_to);

-- An exclusion constraint cannot treat an empty array as every store, so a trigger does its job.
create function refuse_overlapping_offer() returns trigger language plpgsql as $$
begin
  perform from product where id = new.product_id for no key update;
  if exists (
    select from offer other
    where other.product_id = new.product_id
      and other.id <> new.id
      and other.valid_from <= new.valid_to
      and other.valid_to >= new.valid_from
      and (other.store_ids = '{}' or new.store_ids = '{}' or other.store_ids && new.store_ids)
  ) then
    raise exclusion_violation using
      constraint = 'offer_no_overlap',
      message = format('Product %s has another offer for the same store and day', new.product_id);
  end if;
  return null;
end
$$;

create constraint trigger offer_no_overlap after insert or update on offer
  deferrable for each row execute function refuse_overlapping_offer();

create type card_status as enum ('active', 'blocked');
create type reward_kind as enum ('gift', 'voucher', 'discount');
create type reward_source as enum ('loyalty', 'quiz', 'game', 'draw');

create table member (
  id uuid primary key default gen_random_uuid(),
  -- Keys once-per-person limits. Rejoining before the old account is purged inherits it.
  participant_id uuid not null default gen_random_uuid(),
  email text not null check (email = lower(email)),
  first_name text not null,
  postcode text,
  favourite_store_id uuid references store on delete set null,
  marketing_consent boolean not null,
  notify_offers boolean not null default true,
  notify_draws boolean not null default true,
  notify_rewards boolean not null default true,
  rules_accepted_at timestamptz not null,
  created_at timestamptz not null,
  deletion_requested_at timestamptz
);
create unique index member_email_key on member (email) where deletion_requested_at is null;
create index member_deleted_email_idx on member (email) where deletion_requested_at is not null;

-- The latest code of an address, and the count of its requests in the current window.
create type sign_in_purpose as enum ('member', 'staff', 'deletion');

create table sign_in_code (
  id uuid primary key,
  email text not null unique,
  purpose sign_in_purpose not null,
  -- The code is derived from this value and APP_SECRET.
  nonce text not null,
  expires_at timestamptz not null,
  failed_attempt_count integer not null,
  window_ends_at timestamptz not null,
  request_count integer not null
);

create table session (
  token_hash bytea primary key,
  member_id uuid not null references member on delete cascade,
  expires_at timestamptz not null
);
create index on session (member_id);
create index on session (expires_at);

create table card (
  id uuid primary key default gen_random_uuid(),
  member_id uuid not null unique references member on delete cascade,
  number text not null unique check (number ~ '^[0-9]{13}$'),
  points integer not null default 0,
  status card_status not null default 'active'
) with (fillfactor = 80);

-- Separate from card, so that a refresh never waits for a receipt's lock on the balance.
create table card_token (
  card_id uuid primary key references card on delete cascade,
  -- Random at issue, then incremented. The token is derived from it and APP_SECRET.
  serial bigint not null,
  expires_at timestamptz not null
) with (fillfactor = 70);

create table card_scan (
  id uuid primary key default gen_random_uuid(),
  card_id uuid not null references card on delete cascade,
  store_id uuid not null references store on delete cascade,
  expires_at timestamptz not null
);
create index on card_scan (card_id);

create table till_key (
  id uuid primary key default gen_random_uuid(),
  key_hash bytea not null unique,
  store_id uuid not null references store on delete cascade,
  created_at timestamptz not null
);

create table reward (
  id uuid primary key default gen_random_uuid(),
  member_id uuid not null references member on delete cascade,
  title text not null,
  kind reward_kind not null,
  value_cents integer check (value_cents > 0),
  source reward_source not null,
  is_automatic boolean not null,
  contents text[] not null default '{}',
  -- The store that holds a prize. Null for a reward that any store gives.
  store_name text,
  image_key text,
  -- The last day of validity, in the chain's time zone.
  expires_on date not null,
  used_at timestamptz,
  created_at timestamptz not null
);
create index on reward (member_id);

create table favourite_product (
  member_id uuid not null references member on delete cascade,
  product_id uuid not null references product on delete cascade,
  created_at timestamptz not null,
  primary key (member_id, product_id)
);

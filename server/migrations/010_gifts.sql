create type gift_trigger as enum ('firstPurchase', 'anniversary', 'date');

create table gift_campaign (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  trigger gift_trigger not null,
  is_active boolean not null,
  starts_on date not null,
  ends_on date,
  reward_title text not null,
  reward_kind reward_kind not null,
  value_cents integer check (value_cents > 0),
  image_key text,
  validity_days integer not null check (validity_days > 0),
  -- The earliest day whose gifts are not all delivered. Null once the campaign has ended.
  due_on date,
  -- The keyset position of the delivery in member or receipt.
  cursor_at timestamptz not null,
  cursor_id uuid not null,
  check (ends_on >= starts_on),
  check (trigger <> 'date' or ends_on is null),
  check (reward_kind = 'gift' or value_cents is not null)
);

create table gift_delivery (
  campaign_id uuid not null references gift_campaign,
  participant_id uuid not null,
  -- The year of an anniversary, or 0 for a gift that is given once.
  occurrence integer not null,
  member_id uuid not null references member on delete cascade,
  delivered_at timestamptz not null,
  primary key (campaign_id, participant_id, occurrence)
);
create index on gift_delivery (member_id);

create index member_gift_cursor_idx on member (created_at, id);
create index receipt_gift_cursor_idx on receipt (received_at, id);

alter table reward add is_reminder_queued boolean not null default false;
create index reward_reminder_idx on reward (expires_on, member_id)
  where used_at is null and not is_reminder_queued;

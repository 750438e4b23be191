create index member_purge_idx on member (deletion_requested_at)
  where deletion_requested_at is not null;

-- The Monday of the last week whose offers mail was queued for the member.
alter table member add column offers_mail_week date not null default '-infinity';
create index member_offers_mail_idx on member (offers_mail_week)
  where marketing_consent and notify_offers and deletion_requested_at is null;

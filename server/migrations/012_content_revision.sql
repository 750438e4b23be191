-- Names the last transaction that changed a product, recipe or offer. Servers reload when it differs.
create table content_revision (
  is_singleton boolean primary key default true check (is_singleton),
  transaction_id text not null
);

create function record_content_revision() returns trigger language plpgsql as $$
begin
  insert into content_revision (transaction_id) values (pg_current_xact_id()::text)
  on conflict (is_singleton) do update set transaction_id = excluded.transaction_id
  where content_revision.transaction_id <> excluded.transaction_id;
  return null;
end
$$;

-- Deferred, so that a writer locks the row only while it commits.
create constraint trigger record_revision after insert or update or delete on product
  initially deferred for each row execute function record_content_revision();
create constraint trigger record_revision after insert or update or delete on recipe
  initially deferred for each row execute function record_content_revision();
create constraint trigger record_revision after insert or update or delete on recipe_allergen
  initially deferred for each row execute function record_content_revision();
create constraint trigger record_revision after insert or update or delete on recipe_ingredient
  initially deferred for each row execute function record_content_revision();
create constraint trigger record_revision after insert or update or delete on recipe_step
  initially deferred for each row execute function record_content_revision();

create constraint trigger record_revision after insert or update or delete on offer
  initially deferred for each row execute function record_content_revision();

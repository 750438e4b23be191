create table quiz (
  id uuid primary key default gen_random_uuid(),
  draw_id uuid not null unique references draw,
  title text not null,
  pass_score integer not null check (pass_score > 0),
  reward_value_cents integer check (reward_value_cents > 0),
  reward_validity_days integer check (reward_validity_days > 0),
  questions jsonb not null,
  check ((reward_value_cents is null) = (reward_validity_days is null))
);

create table quiz_attempt (
  quiz_id uuid not null references quiz,
  participant_id uuid not null,
  member_id uuid not null references member on delete cascade,
  -- One element per closed question: the index of the member's choice, or null.
  choice_indexes jsonb not null,
  question_deadline timestamptz,
  score integer not null default 0,
  reward_id uuid unique references reward on delete set null,
  started_at timestamptz not null,
  -- In the future while the attempt is in progress.
  ends_at timestamptz not null,
  primary key (quiz_id, participant_id)
);
create index on quiz_attempt (member_id, quiz_id);

create function refuse_changed_quiz() returns trigger language plpgsql as $$
begin
  if exists (select from quiz_attempt where quiz_id = old.id) then
    raise check_violation using
      constraint = 'quiz_frozen',
      message = format('Quiz %s has attempts, so it cannot change', old.id);
  end if;
  return new;
end
$$;

create trigger quiz_frozen before update on quiz
  for each row when (old is distinct from new) execute function refuse_changed_quiz();

-- The only change that a played quiz allows is the removal of its reward.
create or replace trigger quiz_frozen before update on quiz
  for each row when (
    (old.draw_id, old.title, old.pass_score, old.questions)
      is distinct from (new.draw_id, new.title, new.pass_score, new.questions)
    or (old is distinct from new and new.reward_value_cents is not null)
  )
  execute function refuse_changed_quiz();

-- A code for one purpose neither replaces the code for another nor uses up its requests.
alter table sign_in_code
  drop constraint sign_in_code_email_key,
  add unique (email, purpose);

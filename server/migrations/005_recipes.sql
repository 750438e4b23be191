create type course as enum ('starter', 'main', 'dessert');
create type allergen as enum (
  'gluten', 'crustaceans', 'eggs', 'fish', 'peanuts', 'soya', 'milk',
  'nuts', 'celery', 'mustard', 'sesame', 'sulphites', 'lupin', 'molluscs'
);

create table recipe (
  id uuid primary key default gen_random_uuid(),
  title text not null,
  description text not null,
  course course not null,
  servings integer not null check (servings between 1 and 12),
  minutes integer not null check (minutes > 0),
  -- Empty for a recipe that suits the whole year.
  season_months integer[] not null,
  image_key text,
  is_archived boolean not null default false
);

create table recipe_allergen (
  recipe_id uuid not null references recipe on delete cascade,
  allergen allergen not null,
  primary key (recipe_id, allergen)
);

create table recipe_ingredient (
  recipe_id uuid not null references recipe on delete cascade,
  position integer not null,
  name text not null,
  qty numeric check (qty > 0),
  unit text,
  product_id uuid references product on delete set null,
  primary key (recipe_id, position),
  check (unit is null or qty is not null)
);
create index on recipe_ingredient (product_id);

create table recipe_step (
  recipe_id uuid not null references recipe on delete cascade,
  position integer not null,
  text text not null,
  -- Values of recipe_ingredient.position.
  ingredient_indexes integer[] not null,
  video_id text,
  timer_sec integer check (timer_sec > 0),
  timer_label text,
  primary key (recipe_id, position)
);

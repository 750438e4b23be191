import type { DemoRecipe } from './types';

export const meatMainRecipes: DemoRecipe[] = [
  {
    title: 'Tartiflette',
    description: 'Savoy’s bubbling gratin of potatoes, bacon and Reblochon.',
    course: 'main',
    picture: 'drawing:gratin',
    servings: 6,
    minutes: 70,
    seasonMonths: [1, 2, 3, 12],
    allergens: ['milk'],
    mainIngredient: 'Reblochon',
    steps: [
      {
        text: 'Peel the potatoes and simmer them whole in salted water until almost tender.',
        ingredients: [['potatoes', 1.2, 'kg'], ['salt']],
        timer: { label: 'Simmer', minutes: 18 },
      },
      {
        text: 'Heat the oven to 200 °C. Slice the bacon and onions and fry them together until golden.',
        ingredients: [
          ['smoked bacon', 0.25, 'kg'],
          ['onions', 2],
        ],
        timer: { label: 'Fry', minutes: 10 },
      },
      {
        text: 'Slice the potatoes and layer them in a baking dish with the bacon, onions and crème fraîche.',
        ingredients: [['crème fraîche', 150, 'g'], ['black pepper']],
      },
      {
        text: 'Slice the cheese, rind and all, and lay it over the top.',
        ingredients: [['Reblochon', 450, 'g']],
      },
      {
        text: 'Bake until brown and bubbling. Let it settle for a few minutes before serving.',
        timer: { label: 'Bake', minutes: 25 },
      },
    ],
  },
  {
    title: 'Duck breast with clementines',
    description: 'Crisp skin, and a sharp honey sauce made in the same pan.',
    course: 'main',
    picture: 'drawing:duck-breast',
    servings: 4,
    minutes: 35,
    seasonMonths: [1, 2, 11, 12],
    allergens: [],
    mainIngredient: 'duck breast',
    steps: [
      {
        text: 'Score the skin in a criss-cross without cutting the meat, then salt it.',
        ingredients: [['duck breast', 750, 'g'], ['salt']],
      },
      {
        text: 'Lay the duck skin down in a cold pan. Cook over a medium heat, spooning off the fat, until crisp.',
        timer: { label: 'Skin side', minutes: 12 },
      },
      {
        text: 'Turn it and cook the other side. Allow a few minutes more for well done.',
        timer: { label: 'Meat side', minutes: 5 },
      },
      {
        text: 'Move the duck to a warm plate and let it rest, skin up.',
        timer: { label: 'Rest', minutes: 6 },
      },
      {
        text: 'Pour off the fat. Squeeze the clementines into the pan, add the honey and thyme, and boil to a syrup.',
        ingredients: [
          ['clementines', 6],
          ['honey', 2, 'tbsp'],
          ['thyme', 2, 'sprig'],
        ],
        timer: { label: 'Reduce', minutes: 4 },
      },
      { text: 'Slice the duck across the grain and spoon the sauce over it.' },
    ],
  },
  {
    title: 'Pasta with beef ragù',
    description: 'A slow, gentle sauce. Make extra, because it freezes well.',
    course: 'main',
    picture: 'noto:spaghetti',
    servings: 4,
    minutes: 75,
    seasonMonths: [],
    allergens: ['gluten', 'milk'],
    mainIngredient: 'minced beef',
    steps: [
      {
        text: 'Finely chop the onion, carrots and garlic. Soften them in the oil in a heavy pan.',
        ingredients: [
          ['onions', 1],
          ['carrots', 200, 'g'],
          ['garlic', 2, 'clove'],
          ['olive oil', 2, 'tbsp'],
        ],
        timer: { label: 'Soften', minutes: 8 },
      },
      {
        text: 'Turn up the heat, add the beef and break it up until it is browned all over.',
        ingredients: [['minced beef', 400, 'g']],
        timer: { label: 'Brown', minutes: 6 },
      },
      {
        text: 'Stir in the milk and let it bubble away. Add the tomatoes, season and simmer half covered.',
        ingredients: [['milk', 100, 'ml'], ['tinned tomatoes', 800, 'g'], ['salt']],
        timer: { label: 'Simmer', minutes: 40 },
      },
      {
        text: 'Boil the pasta in plenty of salted water. Save a cup of the water before draining.',
        ingredients: [['pasta', 400, 'g']],
        timer: { label: 'Boil', minutes: 10 },
      },
      {
        text: 'Toss the pasta with the sauce and a splash of its water. Grate the cheese over the top.',
        ingredients: [['Parmesan', 60, 'g']],
      },
    ],
  },
  {
    title: 'Spring chicken pot',
    description: 'Chicken poached with young vegetables in its own light broth.',
    course: 'main',
    picture: 'noto:pot-of-food',
    servings: 4,
    minutes: 80,
    seasonMonths: [4, 5, 6, 7],
    allergens: ['milk', 'celery'],
    mainIngredient: 'chicken',
    steps: [
      {
        text: 'Joint the chicken, or ask the butcher to. Season it and brown it in the butter in a casserole.',
        ingredients: [['chicken', 1.4, 'kg'], ['butter', 30, 'g'], ['salt']],
        timer: { label: 'Brown', minutes: 10 },
      },
      {
        text: 'Cut the carrots, potatoes and onion into bite-sized pieces and add them to the pot.',
        ingredients: [
          ['carrots', 300, 'g'],
          ['potatoes', 500, 'g'],
          ['onions', 1],
        ],
      },
      {
        text: 'Add the stock and thyme. Cover and simmer until the chicken shows no pink at the bone.',
        ingredients: [
          ['chicken stock', 750, 'ml'],
          ['thyme', 2, 'sprig'],
        ],
        timer: { label: 'Simmer', minutes: 40 },
      },
      {
        text: 'Shell the peas, drop them in and cook uncovered.',
        ingredients: [['peas in the pod', 500, 'g']],
        timer: { label: 'Peas', minutes: 5 },
      },
      {
        text: 'Off the heat, stir in the crème fraîche. Serve in deep plates.',
        ingredients: [['crème fraîche', 80, 'g']],
      },
    ],
  },
  {
    title: 'Steak and avocado tacos',
    description: 'A little rib-eye goes a long way when everyone fills their own.',
    course: 'main',
    picture: 'noto:taco',
    servings: 4,
    minutes: 35,
    seasonMonths: [],
    allergens: ['milk'],
    mainIngredient: 'rib-eye steak',
    steps: [
      {
        text: 'Rub the steak with the oil, paprika and salt, and leave it while you chop.',
        ingredients: [
          ['rib-eye steak', 500, 'g'],
          ['olive oil', 1, 'tbsp'],
          ['smoked paprika', 2, 'tsp'],
          ['salt'],
        ],
        timer: { label: 'Marinate', minutes: 15 },
      },
      {
        text: 'Dice the avocados and tomatoes and toss them with the lime juice. Shred the lettuce.',
        ingredients: [
          ['avocados', 2],
          ['tomatoes', 200, 'g'],
          ['limes', 1],
          ['lettuce', 100, 'g'],
        ],
      },
      {
        text: 'Sear the steak in a very hot pan, turning it once halfway.',
        timer: { label: 'Sear', minutes: 6 },
      },
      {
        text: 'Rest the steak on a board. Meanwhile, warm the tortillas in a dry pan.',
        ingredients: [['corn tortillas', 8]],
        timer: { label: 'Rest', minutes: 5 },
      },
      {
        text: 'Slice the steak thinly. Fill the tortillas and top with the crème fraîche.',
        ingredients: [['crème fraîche', 80, 'g']],
      },
    ],
  },
];

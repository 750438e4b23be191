import type { DemoRecipe } from './types';

export const starterRecipes: DemoRecipe[] = [
  {
    title: 'Carrot and ginger soup',
    description: 'Sweet winter carrots, warmed with ginger and brightened with clementine.',
    course: 'starter',
    picture: 'drawing:soup-bowl',
    servings: 4,
    minutes: 45,
    seasonMonths: [1, 2, 3, 10, 11, 12],
    allergens: ['milk', 'celery'],
    mainIngredient: 'carrots',
    steps: [
      {
        text: 'Peel and thinly slice the carrots and onions. Peel and grate the ginger.',
        ingredients: [
          ['carrots', 700, 'g'],
          ['onions', 1],
          ['ginger', 20, 'g'],
        ],
      },
      {
        text: 'Melt the butter in a large pan. Add the vegetables and ginger, cover and let them soften over a low heat.',
        ingredients: [['butter', 30, 'g']],
        timer: { label: 'Soften', minutes: 8 },
      },
      {
        text: 'Pour in the stock and simmer until a slice of carrot crushes easily.',
        ingredients: [['vegetable stock', 900, 'ml']],
        timer: { label: 'Simmer', minutes: 20 },
      },
      {
        text: 'Off the heat, squeeze in the clementines. Blend until smooth, then season.',
        ingredients: [['clementines', 2], ['salt']],
      },
      {
        text: 'Ladle into warm bowls and swirl in the crème fraîche.',
        ingredients: [['crème fraîche', 60, 'g']],
      },
    ],
  },
  {
    title: 'Leek and potato soup',
    description: 'The soup of every French winter: mild, smooth and made in one pan.',
    course: 'starter',
    picture: 'drawing:leek-soup',
    servings: 4,
    minutes: 45,
    seasonMonths: [1, 2, 3, 4, 10, 11, 12],
    allergens: ['milk', 'celery'],
    mainIngredient: 'leeks',
    steps: [
      {
        text: 'Split the leeks, rinse out the grit and slice them. Peel and dice the potatoes.',
        ingredients: [
          ['leeks', 500, 'g'],
          ['potatoes', 400, 'g'],
        ],
      },
      {
        text: 'Soften the leeks in the butter over a low heat, without letting them brown.',
        ingredients: [['butter', 40, 'g']],
        timer: { label: 'Soften', minutes: 10 },
      },
      {
        text: 'Add the potatoes and stock. Simmer until the potatoes fall apart.',
        ingredients: [['vegetable stock', 900, 'ml']],
        timer: { label: 'Simmer', minutes: 18 },
      },
      {
        text: 'Add the milk, season and blend briefly. Too long makes potato gluey.',
        ingredients: [['milk', 200, 'ml'], ['salt']],
      },
      {
        text: 'Warm through and serve with the chives snipped over the top.',
        ingredients: [['chives', 10, 'g']],
      },
    ],
  },
  {
    title: 'Guacamole',
    description: 'Crushed by hand so it stays chunky. Leave out the chilli for young children.',
    course: 'starter',
    picture: 'drawing:guacamole',
    servings: 4,
    minutes: 20,
    seasonMonths: [1, 2, 3, 4, 12],
    allergens: [],
    mainIngredient: 'avocados',
    steps: [
      {
        text: 'Chop the onion very finely. Squeeze the limes over it and leave it to mellow.',
        ingredients: [
          ['onions', 0.5],
          ['limes', 2],
        ],
        timer: { label: 'Soak', minutes: 10 },
      },
      {
        text: 'Meanwhile, deseed the tomatoes and chillies and dice them finely.',
        ingredients: [
          ['tomatoes', 120, 'g'],
          ['red chillies', 1],
        ],
      },
      {
        text: 'Scoop the avocado flesh into a bowl and crush it roughly with a fork.',
        ingredients: [['avocados', 3]],
      },
      {
        text: 'Fold everything together with the chopped coriander, then season.',
        ingredients: [['coriander', 10, 'g'], ['salt']],
      },
      {
        text: 'Serve straight away, with the chips for dipping.',
        ingredients: [['corn tortilla chips', 150, 'g']],
      },
    ],
  },
  {
    title: 'Tomato and mozzarella salad',
    description: 'Only worth making in summer, with tomatoes that have never seen a fridge.',
    course: 'starter',
    picture: 'drawing:tomato-mozzarella',
    servings: 4,
    minutes: 20,
    seasonMonths: [6, 7, 8, 9],
    allergens: ['milk'],
    mainIngredient: 'tomatoes',
    steps: [
      {
        text: 'Cut the tomatoes into thick slices. Salt them lightly and leave them to release their juice.',
        ingredients: [['tomatoes', 600, 'g'], ['salt']],
        timer: { label: 'Rest', minutes: 10 },
      },
      {
        text: 'Drain the mozzarella, pat it dry and slice it just as thickly.',
        ingredients: [['mozzarella', 250, 'g']],
      },
      {
        text: 'Overlap the slices around a plate and tuck in the basil leaves.',
        ingredients: [['basil', 15, 'g']],
      },
      {
        text: 'Whisk the oil with the tomato juice, spoon it over and finish with pepper.',
        ingredients: [['olive oil', 4, 'tbsp'], ['black pepper']],
      },
    ],
  },
  {
    title: 'Crunchy garden salad',
    description: 'Lettuce, cucumber and tomato in a lemon and honey dressing.',
    course: 'starter',
    picture: 'noto:green-salad',
    servings: 4,
    minutes: 20,
    seasonMonths: [5, 6, 7, 8, 9],
    allergens: ['mustard'],
    mainIngredient: 'cucumbers',
    steps: [
      {
        text: 'Slice the onion into thin rings and soak them in cold water to soften their bite.',
        ingredients: [['red onions', 1]],
        timer: { label: 'Soak', minutes: 10 },
      },
      {
        text: 'Wash, dry and tear the lettuce. Slice the cucumber and cut the tomatoes into wedges.',
        ingredients: [
          ['lettuce', 200, 'g'],
          ['cucumbers', 1],
          ['tomatoes', 400, 'g'],
        ],
      },
      {
        text: 'Squeeze the lemon into a jar. Add the oil, honey, mustard and salt, and shake well.',
        ingredients: [
          ['lemons', 0.5],
          ['olive oil', 4, 'tbsp'],
          ['honey', 1, 'tsp'],
          ['Dijon mustard', 1, 'tsp'],
          ['salt'],
        ],
      },
      {
        text: 'Drain the onion. Toss everything with the olives and dressing just before serving.',
        ingredients: [['olives', 80, 'g']],
      },
    ],
  },
  {
    title: 'Scallops in lemon butter',
    description: 'A festive starter that needs only a very hot pan and a few minutes.',
    course: 'starter',
    picture: 'drawing:scallops',
    servings: 4,
    minutes: 15,
    seasonMonths: [1, 2, 3, 4, 10, 11, 12],
    allergens: ['molluscs', 'milk'],
    mainIngredient: 'scallops',
    steps: [
      {
        text: 'Pull the small, tough muscle off each scallop. Pat them very dry and salt lightly.',
        ingredients: [['scallops', 12], ['salt']],
      },
      {
        text: 'Heat the oil until it shimmers. Add the scallops, well apart, and leave them to brown.',
        ingredients: [['olive oil', 1, 'tbsp']],
        timer: { label: 'First side', minutes: 2 },
      },
      {
        text: 'Turn them, add the butter and crushed garlic, and baste until opaque right through.',
        ingredients: [
          ['butter', 40, 'g'],
          ['garlic', 1, 'clove'],
        ],
        timer: { label: 'Second side', minutes: 2 },
      },
      {
        text: 'Off the heat, squeeze in the lemon and add the chopped parsley. Serve at once.',
        ingredients: [
          ['lemons', 0.5],
          ['parsley', 10, 'g'],
        ],
      },
    ],
  },
];

import type { DemoRecipe } from './types';

export const meatFreeMainRecipes: DemoRecipe[] = [
  {
    title: 'Sweet potato curry',
    description: 'Mild, creamy with coconut and entirely plant-based.',
    course: 'main',
    picture: 'noto:curry-rice',
    servings: 4,
    minutes: 45,
    seasonMonths: [1, 2, 10, 11, 12],
    allergens: ['mustard'],
    mainIngredient: 'sweet potatoes',
    steps: [
      {
        text: 'Finely chop the onion, garlic and ginger and soften them in the oil.',
        ingredients: [
          ['onions', 1],
          ['garlic', 2, 'clove'],
          ['ginger', 20, 'g'],
          ['olive oil', 2, 'tbsp'],
        ],
        timer: { label: 'Soften', minutes: 6 },
      },
      {
        text: 'Peel and cube the sweet potatoes and slice the carrots. Stir them in with the curry powder.',
        ingredients: [
          ['sweet potatoes', 700, 'g'],
          ['carrots', 200, 'g'],
          ['mild curry powder', 2, 'tbsp'],
        ],
      },
      {
        text: 'Add the coconut milk and just enough water to cover. Simmer until tender.',
        ingredients: [['coconut milk', 400, 'ml']],
        timer: { label: 'Simmer', minutes: 20 },
      },
      {
        text: 'Meanwhile, rinse the rice, boil it in plenty of water and drain it.',
        ingredients: [['basmati rice', 300, 'g']],
        timer: { label: 'Rice', minutes: 11 },
      },
      {
        text: 'Season the curry with lime juice and salt, and serve it beside the rice.',
        ingredients: [['limes', 1], ['salt']],
      },
    ],
  },
  {
    title: 'Family cheese fondue',
    description: 'Apple juice and lemon stand in for the wine, so everyone can dip.',
    course: 'main',
    picture: 'noto:fondue',
    servings: 4,
    minutes: 25,
    seasonMonths: [1, 2, 3, 11, 12],
    allergens: ['milk', 'gluten'],
    mainIngredient: 'Comté',
    steps: [
      {
        text: 'Cut the bread into cubes, each with some crust, and leave them to dry a little.',
        ingredients: [['baguettes', 2]],
      },
      {
        text: 'Grate the cheeses and toss them with the cornflour.',
        ingredients: [
          ['Comté', 400, 'g'],
          ['Emmental', 400, 'g'],
          ['cornflour', 20, 'g'],
        ],
      },
      {
        text: 'Rub the pot with the cut garlic. Add the apple juice and the juice of the lemon, and bring to a simmer.',
        ingredients: [
          ['garlic', 1, 'clove'],
          ['apple juice', 320, 'ml'],
          ['lemons', 1],
        ],
      },
      {
        text: 'Over a low heat, stir in the cheese a handful at a time until smooth. Do not let it boil.',
        timer: { label: 'Melt', minutes: 8 },
      },
      {
        text: 'Add pepper and set the pot over its burner. Stir as you dip.',
        ingredients: [['black pepper']],
      },
    ],
  },
];

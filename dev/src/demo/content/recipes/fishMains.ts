import type { DemoRecipe } from './types';

export const fishMainRecipes: DemoRecipe[] = [
  {
    title: 'Prawn and chard rice',
    description:
      'A one-pan rice in the Valencian way, using both the stalks and the leaves of the chard.',
    course: 'main',
    picture: 'drawing:prawn-rice',
    servings: 4,
    minutes: 45,
    seasonMonths: [],
    allergens: ['crustaceans', 'fish', 'celery'],
    mainIngredient: 'king prawns',
    steps: [
      {
        text: 'Dice the chard stalks and shred the leaves. Finely chop the onion and garlic.',
        ingredients: [
          ['chard', 300, 'g'],
          ['onions', 1],
          ['garlic', 2, 'clove'],
        ],
      },
      {
        text: 'Soften the onion, garlic and stalks in the oil in a wide pan, then stir in the paprika.',
        ingredients: [
          ['olive oil', 2, 'tbsp'],
          ['smoked paprika', 2, 'tsp'],
        ],
        timer: { label: 'Soften', minutes: 7 },
      },
      {
        text: 'Add the rice and hot stock, spread the rice level and let it simmer without stirring.',
        ingredients: [
          ['paella rice', 300, 'g'],
          ['fish stock', 800, 'ml'],
        ],
        timer: { label: 'Simmer', minutes: 12 },
        video: 'simmer-rice.mp4',
      },
      {
        text: 'Lay the chard leaves and prawns on top. Cover and cook until the prawns are pink right through.',
        ingredients: [['king prawns', 400, 'g']],
        timer: { label: 'Steam', minutes: 6 },
      },
      {
        text: 'Take the pan off the heat and leave it covered while the rice absorbs the last of the stock.',
        timer: { label: 'Rest', minutes: 5 },
      },
      {
        text: 'Cut the lemon into wedges and serve straight from the pan.',
        ingredients: [['lemons', 1]],
      },
    ],
  },
  {
    title: 'Mussels with leeks and cream',
    description: 'Steamed in apple juice, with a baguette for the sauce.',
    course: 'main',
    picture: 'drawing:mussels',
    servings: 4,
    minutes: 35,
    seasonMonths: [1, 7, 8, 9, 10, 11, 12],
    allergens: ['molluscs', 'milk', 'gluten'],
    mainIngredient: 'mussels',
    steps: [
      {
        text: 'Scrub the mussels and pull off their beards. Throw away any that are cracked or stay open when tapped.',
        ingredients: [['mussels', 2, 'kg']],
      },
      {
        text: 'Finely slice the leeks and garlic. Soften them in the butter in your largest pan.',
        ingredients: [
          ['leeks', 300, 'g'],
          ['garlic', 2, 'clove'],
          ['butter', 30, 'g'],
        ],
        timer: { label: 'Soften', minutes: 8 },
      },
      {
        text: 'Add the apple juice and bring to a fast boil. Tip in the mussels, cover and shake now and then.',
        ingredients: [['apple juice', 150, 'ml']],
        timer: { label: 'Steam', minutes: 5 },
      },
      { text: 'Lift the mussels into bowls, throwing away any that have not opened.' },
      {
        text: 'Stir the crème fraîche into the juices and pour them over. Serve with the bread.',
        ingredients: [
          ['crème fraîche', 150, 'g'],
          ['baguettes', 1],
        ],
      },
    ],
  },
  {
    title: 'Honey and ginger salmon with broccoli',
    description: 'One tray, one sticky glaze and dinner in half an hour.',
    course: 'main',
    picture: 'drawing:salmon-broccoli',
    servings: 4,
    minutes: 30,
    seasonMonths: [9, 10, 11],
    allergens: ['fish', 'soya', 'gluten'],
    mainIngredient: 'salmon',
    steps: [
      {
        text: 'Heat the oven to 200 °C. Grate the ginger and stir it into the honey and soy sauce.',
        ingredients: [
          ['ginger', 20, 'g'],
          ['honey', 2, 'tbsp'],
          ['soy sauce', 3, 'tbsp'],
        ],
      },
      {
        text: 'Cut the broccoli into florets, toss with the oil on a lined tray and start it roasting.',
        ingredients: [
          ['broccoli', 600, 'g'],
          ['olive oil', 2, 'tbsp'],
        ],
        timer: { label: 'Roast', minutes: 8 },
      },
      {
        text: 'Cut the salmon into portions. Add them to the tray, skin down, and spoon on the glaze.',
        ingredients: [['salmon', 560, 'g']],
      },
      {
        text: 'Roast until the fish is opaque and flakes at its thickest part.',
        timer: { label: 'Roast', minutes: 12 },
      },
      {
        text: 'Spoon the juices from the tray over the top and serve with lime wedges.',
        ingredients: [['limes', 1]],
      },
    ],
  },
];

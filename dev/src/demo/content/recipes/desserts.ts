import type { DemoRecipe } from './types';

export const dessertRecipes: DemoRecipe[] = [
  {
    title: 'Chocolate mousse',
    description: 'Deep and airy, and made without raw egg.',
    course: 'dessert',
    picture: 'drawing:chocolate-mousse',
    servings: 6,
    minutes: 145,
    seasonMonths: [],
    allergens: ['milk', 'soya'],
    mainIngredient: 'dark chocolate',
    steps: [
      {
        text: 'Chop the chocolate finely and put it in a large bowl.',
        ingredients: [['dark chocolate', 200, 'g']],
      },
      {
        text: 'Heat the milk and honey until steaming. Pour over the chocolate, wait a minute and stir until glossy.',
        ingredients: [
          ['milk', 120, 'ml'],
          ['honey', 1, 'tbsp'],
        ],
      },
      {
        text: 'Leave the bowl until the chocolate is barely warm.',
        timer: { label: 'Cool', minutes: 10 },
      },
      {
        text: 'Whip the cold cream to soft peaks. Keep a little for the top and gently fold in the rest.',
        ingredients: [['whipping cream', 360, 'ml']],
      },
      { text: 'Spoon into glasses and chill until set.', timer: { label: 'Chill', minutes: 120 } },
      {
        text: 'Top with the remaining cream and the raspberries.',
        ingredients: [['raspberries', 60, 'g']],
      },
    ],
  },
  {
    title: 'Strawberry and kiwi tart',
    description: 'A pressed-in butter crust, so there is no pastry to roll.',
    course: 'dessert',
    picture: 'drawing:fruit-tart',
    servings: 6,
    minutes: 105,
    seasonMonths: [5, 6, 7],
    allergens: ['gluten', 'milk'],
    mainIngredient: 'strawberries',
    steps: [
      {
        text: 'Heat the oven to 180 °C. Melt the butter and stir in the flour and sugar to make a soft dough.',
        ingredients: [
          ['butter', 120, 'g'],
          ['plain flour', 210, 'g'],
          ['caster sugar', 60, 'g'],
        ],
      },
      {
        text: 'Press the dough thinly over the base and sides of a tart tin. Prick it all over and chill.',
        timer: { label: 'Chill', minutes: 15 },
      },
      { text: 'Bake until evenly golden.', timer: { label: 'Bake', minutes: 22 } },
      { text: 'Let the crust cool completely in its tin.', timer: { label: 'Cool', minutes: 40 } },
      {
        text: 'Whisk the mascarpone, crème fraîche and honey until thick, and spread over the crust.',
        ingredients: [
          ['mascarpone', 240, 'g'],
          ['crème fraîche', 120, 'g'],
          ['honey', 3, 'tbsp'],
        ],
      },
      {
        text: 'Halve the strawberries, peel and slice the kiwis, and arrange all the fruit on top.',
        ingredients: [
          ['strawberries', 375, 'g'],
          ['kiwis', 3],
          ['blueberries', 60, 'g'],
        ],
      },
    ],
  },
  {
    title: 'Apple and pear pie',
    description: 'Orchard fruit and cinnamon under a flaky lid.',
    course: 'dessert',
    picture: 'noto:pie',
    servings: 6,
    minutes: 110,
    seasonMonths: [1, 9, 10, 11, 12],
    allergens: ['gluten', 'milk', 'eggs'],
    mainIngredient: 'apples',
    steps: [
      {
        text: 'Rub the cold butter into the flour. Add cold water by the spoonful until it holds together.',
        ingredients: [
          ['butter', 180, 'g'],
          ['plain flour', 360, 'g'],
        ],
      },
      {
        text: 'Wrap the pastry and chill it. Heat the oven to 190 °C with a tray inside.',
        timer: { label: 'Chill', minutes: 30 },
      },
      {
        text: 'Peel, core and slice the fruit. Toss it with the sugar, cornflour and cinnamon.',
        ingredients: [
          ['apples', 600, 'g'],
          ['pears', 450, 'g'],
          ['caster sugar', 90, 'g'],
          ['cornflour', 15, 'g'],
          ['ground cinnamon', 1, 'tsp'],
        ],
      },
      {
        text: 'Roll out two thirds of the pastry to line a pie dish. Fill it, cover with the rest and pinch the edges.',
      },
      {
        text: 'Brush with beaten egg and cut slits in the lid. Bake on the hot tray until deep gold.',
        ingredients: [['eggs', 1]],
        timer: { label: 'Bake', minutes: 45 },
      },
    ],
  },
  {
    title: 'Banana pancakes',
    description: 'The best end for bananas that have turned brown.',
    course: 'dessert',
    picture: 'noto:pancakes',
    servings: 4,
    minutes: 30,
    seasonMonths: [],
    allergens: ['gluten', 'milk', 'eggs'],
    mainIngredient: 'bananas',
    steps: [
      {
        text: 'Mash the bananas until smooth, then whisk in the eggs and milk.',
        ingredients: [
          ['bananas', 2],
          ['eggs', 2],
          ['milk', 200, 'ml'],
        ],
      },
      {
        text: 'Stir in the flour and baking powder, leaving a few lumps. Let the batter rest.',
        ingredients: [
          ['plain flour', 200, 'g'],
          ['baking powder', 2, 'tsp'],
        ],
        timer: { label: 'Rest', minutes: 10 },
      },
      {
        text: 'Butter a pan over a medium heat. Cook small ladlefuls until bubbles burst on top.',
        ingredients: [['butter', 20, 'g']],
        timer: { label: 'First side', minutes: 2 },
      },
      {
        text: 'Flip and cook until springy. Keep them warm while you make the rest.',
        timer: { label: 'Second side', minutes: 1 },
      },
      {
        text: 'Stack them up and top with butter and honey.',
        ingredients: [
          ['butter', 20, 'g'],
          ['honey', 4, 'tbsp'],
        ],
      },
    ],
  },
  {
    title: 'Crème caramel',
    description: 'Four everyday ingredients, best made the day before.',
    course: 'dessert',
    picture: 'noto:custard',
    servings: 6,
    minutes: 330,
    seasonMonths: [],
    allergens: ['milk', 'eggs'],
    mainIngredient: 'eggs',
    steps: [
      {
        text: 'Heat the oven to 150 °C. Melt the sugar with a splash of water and boil, without stirring, to a deep amber.',
        ingredients: [['caster sugar', 120, 'g']],
      },
      {
        text: 'Pour the caramel into one ramekin per person. Take care: it is far hotter than boiling water.',
      },
      {
        text: 'Whisk the eggs with the sugar and vanilla. Warm the milk and whisk it in slowly.',
        ingredients: [
          ['eggs', 5],
          ['caster sugar', 75, 'g'],
          ['vanilla extract', 1, 'tsp'],
          ['milk', 600, 'ml'],
        ],
      },
      {
        text: 'Strain into the ramekins. Bake in a tin half filled with hot water until just set.',
        timer: { label: 'Bake', minutes: 40 },
      },
      { text: 'Let them cool, then cover and chill.', timer: { label: 'Chill', minutes: 240 } },
      { text: 'Run a knife around each one and turn it out onto a plate.' },
    ],
  },
  {
    title: 'Cherry clafoutis',
    description: 'Early summer cherries baked in a soft batter, as in the Limousin.',
    course: 'dessert',
    picture: 'drawing:clafoutis',
    servings: 6,
    minutes: 70,
    seasonMonths: [6, 7],
    allergens: ['gluten', 'milk', 'eggs'],
    mainIngredient: 'cherries',
    steps: [
      {
        text: 'Heat the oven to 180 °C and butter a shallow baking dish generously.',
        ingredients: [['butter', 30, 'g']],
      },
      {
        text: 'Stone the cherries and spread them over the dish.',
        ingredients: [['cherries', 600, 'g']],
      },
      {
        text: 'Whisk the eggs with the sugar, then the flour. Add the milk gradually to make a smooth batter.',
        ingredients: [
          ['eggs', 3],
          ['caster sugar', 90, 'g'],
          ['plain flour', 90, 'g'],
          ['milk', 300, 'ml'],
        ],
      },
      {
        text: 'Pour the batter over the fruit. Bake until puffed, golden and set in the middle.',
        timer: { label: 'Bake', minutes: 38 },
      },
      {
        text: 'Let it sink and cool a little, and serve it warm from the dish.',
        timer: { label: 'Cool', minutes: 15 },
      },
    ],
  },
];

import type { DemoQuiz } from './types';

export const cheeseQuiz: DemoQuiz = {
  title: 'Cheese quiz',
  questions: [
    {
      text: 'Whose milk is Roquefort made from?',
      choices: ['Cow', 'Ewe', 'Goat', 'Buffalo'],
      correctIndex: 1,
      explanation:
        'Roquefort is made from the raw milk of Lacaune ewes, and ripens in the caves under its village.',
      productCode: '6108',
    },
    {
      text: 'What makes the holes in Emmental?',
      choices: ['Steel needles', 'Grains of salt', 'Bubbles of gas', 'Drops of whey'],
      correctIndex: 2,
      explanation:
        'Bacteria give off carbon dioxide in the warm cellar, and the supple cheese traps the bubbles.',
      productCode: '6104',
    },
    {
      text: 'Which cheese is melted over a tartiflette?',
      choices: ['Reblochon', 'Camembert', 'Comté', 'Roquefort'],
      correctIndex: 0,
      explanation:
        'Tartiflette is a Savoie bake of potatoes, onions and lardons under a halved Reblochon.',
      productCode: '6110',
    },
    {
      text: 'About how much milk goes into one wheel of Comté?',
      choices: ['10 litres', '40 litres', '100 litres', '400 litres'],
      correctIndex: 3,
      explanation: 'A wheel weighs about 40 kg, and each kilo takes some ten litres of milk.',
      productCode: '6105',
    },
    {
      text: 'What does the word “feta” mean?',
      choices: ['White', 'Salty', 'Slice', 'Shepherd'],
      correctIndex: 2,
      explanation: 'Greek borrowed the name from the Italian “fetta”, a slice.',
      productCode: '6113',
    },
    {
      text: 'Why was Camembert first put in a wooden box?',
      choices: ['To travel by train', 'To taste of wood', 'To be baked', 'To keep out mice'],
      correctIndex: 0,
      explanation:
        'From around 1890, the thin box let the soft cheese cross France without being crushed.',
      productCode: '6107',
    },
    {
      text: 'How do inspectors check a wheel of Parmigiano Reggiano?',
      choices: ['They float it', 'They roll it', 'They warm it', 'They tap it'],
      correctIndex: 3,
      explanation: 'The sound of a small hammer gives away any crack or hollow inside the wheel.',
      productCode: '6111',
    },
    {
      text: 'What gives mozzarella its stringy texture?',
      choices: [
        'Pressing under stones',
        'Stretching in hot water',
        'Whipping with cream',
        'Drying in the sun',
      ],
      correctIndex: 1,
      explanation: 'The curd is stretched in hot water, then pinched off into balls.',
      productCode: '6112',
    },
    {
      text: 'What is the white coat on a Brie?',
      choices: ['Flour', 'Wax', 'An edible mould', 'Dried salt'],
      correctIndex: 2,
      explanation:
        'The bloom is a Penicillium mould, which softens the cheese from the outside in.',
      productCode: '6106',
    },
    {
      text: 'What thickens crème fraîche?',
      choices: ['Lactic cultures', 'Egg yolk', 'Gelatine', 'Cornflour'],
      correctIndex: 0,
      explanation: 'The cultures slowly sour the cream, which leaves it thick and gently sharp.',
      productCode: '6114',
    },
  ],
};

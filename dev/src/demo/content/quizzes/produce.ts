import type { DemoQuiz } from './types';

export const produceQuiz: DemoQuiz = {
  title: 'Fruit & veg quiz',
  questions: [
    {
      text: 'Which part of the plant is a head of broccoli?',
      choices: ['Leaves', 'Seeds', 'Flower buds', 'Roots'],
      correctIndex: 2,
      explanation:
        'Each head is thousands of buds. Left in the field, they open into small yellow flowers.',
      productCode: '4060',
    },
    {
      text: 'Which of these ripens only after it is picked?',
      choices: ['Avocado', 'Cherry', 'Pineapple', 'Grape'],
      correctIndex: 0,
      explanation: 'An avocado stays hard on the tree. The other three stop ripening once picked.',
      productCode: '4046',
    },
    {
      text: 'Which part of a chilli is the hottest?',
      choices: ['The skin', 'The tip', 'The stalk', 'The white pith'],
      correctIndex: 3,
      explanation: 'The heat is made in the pith, and the seeds only pick it up.',
      productCode: '4691',
    },
    {
      text: 'Where does the Gala apple come from?',
      choices: ['Canada', 'New Zealand', 'France', 'Japan'],
      correctIndex: 1,
      explanation: 'Gala was raised in New Zealand in the 1930s, and now grows all over the world.',
      productCode: '4135',
    },
    {
      text: 'Which of these is chard’s closest relative?',
      choices: ['Celery', 'Beetroot', 'Rhubarb', 'Cabbage'],
      correctIndex: 1,
      explanation: 'Chard and beetroot are one species, bred for its leaves or for its root.',
      productCode: '4586',
    },
    {
      text: 'What colour does a lime turn if it is left on the tree?',
      choices: ['Red', 'Purple', 'Dark blue', 'Yellow'],
      correctIndex: 3,
      explanation:
        'Limes are picked green, when their scent is sharpest. Fully ripe, they are yellow.',
      productCode: '4048',
    },
    {
      text: 'What keeps the stem of a leek white?',
      choices: ['Lack of light', 'Frost', 'Chalky water', 'Early picking'],
      correctIndex: 0,
      explanation: 'Leeks are planted deep, so that the soil keeps the light off the stem.',
      productCode: '4629',
    },
    {
      text: 'To a botanist, what is a piece of ginger?',
      choices: ['A root', 'A bulb', 'A stem', 'A fruit'],
      correctIndex: 2,
      explanation: 'Ginger is a rhizome: a stem that grows sideways under the ground.',
      productCode: '4612',
    },
    {
      text: 'What is a Gariguette?',
      choices: ['A strawberry', 'A melon', 'A plum', 'A potato'],
      correctIndex: 0,
      explanation:
        'This slender, fragrant variety was bred near Avignon, and opens the French strawberry season.',
      productCode: '4323',
    },
    {
      text: 'How many bunches does one banana stem bear in its life?',
      choices: ['About fifty', 'Ten', 'Three', 'One'],
      correctIndex: 3,
      explanation: 'Each stem fruits once. A new shoot from the same base then takes its place.',
      productCode: '4011',
    },
  ],
};

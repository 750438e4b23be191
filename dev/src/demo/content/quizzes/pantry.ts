import type { DemoQuiz } from './types';

export const pantryQuiz: DemoQuiz = {
  title: 'Pantry quiz',
  questions: [
    {
      text: 'What decides the colour of an egg’s shell?',
      choices: ['The hen’s breed', 'The hen’s feed', 'The season', 'Its freshness'],
      correctIndex: 0,
      explanation: 'Shell colour comes from the breed, and makes no difference to the taste.',
      productCode: '5103',
    },
    {
      text: 'Which of these French flours is the whitest?',
      choices: ['T150', 'T110', 'T80', 'T55'],
      correctIndex: 3,
      explanation:
        'The number measures minerals, which are mostly in the bran. The lower it is, the whiter the flour.',
      productCode: '5106',
    },
    {
      text: 'Which city’s crescent roll inspired the croissant?',
      choices: ['Lisbon', 'Vienna', 'London', 'Naples'],
      correctIndex: 1,
      explanation:
        'Paris took Vienna’s kipferl and made it flaky, which is why such pastries are called viennoiseries.',
      productCode: '5109',
    },
    {
      text: 'Why is some pasta pressed through bronze dies?',
      choices: ['To make it golden', 'To keep it longer', 'To hold more sauce', 'To add minerals'],
      correctIndex: 2,
      explanation: 'Bronze leaves a rough surface, and sauce clings to it.',
      productCode: '5110',
    },
    {
      text: 'What colour are Puy lentils?',
      choices: ['Coral red', 'Marbled green', 'Bright yellow', 'Ivory'],
      correctIndex: 1,
      explanation:
        'These small green lentils grow on the volcanic uplands of the Velay, and hold their shape in the pot.',
      productCode: '5111',
    },
    {
      text: 'Which Spanish region is the home of paella?',
      choices: ['Galicia', 'Andalusia', 'Valencia', 'Navarre'],
      correctIndex: 2,
      explanation:
        'Paella began in the rice fields around the Albufera lagoon, just south of Valencia.',
      productCode: '5102',
    },
    {
      text: 'An olive oil is peppery in the throat. What does that tell you?',
      choices: ['It is fresh', 'It is rancid', 'It was heated', 'It was diluted'],
      correctIndex: 0,
      explanation:
        'The catch comes from natural compounds in the olives, which fade as the oil ages.',
      productCode: '5112',
    },
    {
      text: 'Who should never be given honey?',
      choices: ['Runners', 'People over 80', 'Singers', 'Babies under one'],
      correctIndex: 3,
      explanation: 'Honey can carry spores that a baby’s gut can’t yet deal with.',
      productCode: '5101',
    },
    {
      text: 'What is a Picholine?',
      choices: ['A caper', 'An almond', 'An olive', 'A gherkin'],
      correctIndex: 2,
      explanation: 'It is the slim, crunchy green olive of the countryside around Nîmes.',
      productCode: '5113',
    },
    {
      text: 'Why is Atlantic marsh salt often grey?',
      choices: ['It is smoked', 'The pans are clay', 'Pepper is added', 'It is aged in oak'],
      correctIndex: 1,
      explanation: 'The salt is raked from the clay floor of the pans, and takes on its tint.',
      productCode: '5115',
    },
  ],
};

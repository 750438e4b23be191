import type { DemoQuiz } from './types';

export const countersQuiz: DemoQuiz = {
  title: 'Meat & fish quiz',
  questions: [
    {
      text: 'What do bouchot mussels grow on?',
      choices: ['Rocks', 'Floating rafts', 'Seaweed', 'Wooden stakes'],
      correctIndex: 3,
      explanation: 'The stakes hold them clear of the sand, so the shells are free of grit.',
      productCode: '8107',
    },
    {
      text: 'Which dish calls for Toulouse sausage?',
      choices: ['Bouillabaisse', 'Cassoulet', 'Coq au vin', 'Quiche lorraine'],
      correctIndex: 1,
      explanation: 'The coarse pork sausage is baked slowly with white beans and duck confit.',
      productCode: '7104',
    },
    {
      text: 'Which French oyster size is the biggest of these?',
      choices: ['No. 1', 'No. 2', 'No. 3', 'No. 4'],
      correctIndex: 0,
      explanation: 'The lower the number, the bigger the oyster. No. 3 is the middle size.',
      productCode: '8102',
    },
    {
      text: 'What does a French butcher call a rib-eye steak?',
      choices: ['Bavette', 'Onglet', 'Entrecôte', 'Tournedos'],
      correctIndex: 2,
      explanation:
        'Entrecôte means “between the ribs”. Its seam of fat bastes the meat in the pan.',
      productCode: '7101',
    },
    {
      text: 'Which fish is in the same family as the mackerel?',
      choices: ['Cod', 'Sole', 'Tuna', 'Trout'],
      correctIndex: 2,
      explanation: 'Mackerel and tuna are both fast swimmers with rich, oily flesh.',
      productCode: '8105',
    },
    {
      text: 'How is Bayonne ham cured?',
      choices: ['Salted and air-dried', 'Smoked over beech', 'Boiled in stock', 'Soaked in wine'],
      correctIndex: 0,
      explanation: 'It is rubbed with salt from the Adour basin, then hung to dry for months.',
      productCode: '7107',
    },
    {
      text: 'What is a “chipiron” in the Basque Country?',
      choices: ['A spider crab', 'A small squid', 'A salted anchovy', 'A spicy sausage'],
      correctIndex: 1,
      explanation: 'Chipirons are small squid, often seared with garlic or stewed in their ink.',
      productCode: '8109',
    },
    {
      text: 'Which cut is a magret?',
      choices: ['Lamb shoulder', 'Pork cheek', 'Veal shin', 'Duck breast'],
      correctIndex: 3,
      explanation:
        'A chef in Auch made it famous around 1960, by grilling the breast like a steak.',
      productCode: '7106',
    },
    {
      text: 'What gives a Landes chicken its yellow skin?',
      choices: ['Sunshine', 'Maize', 'Pine needles', 'Saffron'],
      correctIndex: 1,
      explanation: 'The birds eat plenty of maize, whose natural pigments colour their skin.',
      productCode: '7103',
    },
    {
      text: 'Off which islands do Arctic cod gather to spawn?',
      choices: ['The Azores', 'The Canaries', 'The Lofotens', 'The Balearics'],
      correctIndex: 2,
      explanation: 'In late winter they swim from the Barents Sea to Norway’s Lofoten Islands.',
      productCode: '8104',
    },
  ],
};

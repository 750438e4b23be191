import type { DemoPicture } from './types';

interface DemoPrize {
  prize: string;
  description: string;
  picture: DemoPicture;
}

export const demoWeeklyPrizes: DemoPrize[] = [
  {
    prize: 'Cast-iron casserole',
    description:
      'Enamelled, 26 cm across and big enough for six. It goes from hob to oven to table.',
    picture: 'drawing:casserole',
  },
  {
    prize: 'Stand mixer',
    description:
      'A 4.8-litre steel bowl with a whisk, a beater and a dough hook for Sunday brioche.',
    picture: 'drawing:stand-mixer',
  },
  {
    prize: 'Forged knife set',
    description: 'The knives a cook reaches for every day, each forged from one piece of steel.',
    picture: 'drawing:knife-set',
  },
  {
    prize: 'Copper pan',
    description:
      'Solid copper with a steel lining. It answers the flame at once, so sauces never catch.',
    picture: 'drawing:copper-pan',
  },
  {
    prize: 'Fondue set for six',
    description:
      'A glazed pot with its burner and six long forks. All it needs is cheese and company.',
    picture: 'noto:fondue',
  },
];

export const demoContest = {
  prize: 'A basket of your favourites',
  description: 'Packed fresh for you at the store you choose.',
  winnerCount: 3,
  slotCount: 8,
  valueLimitCents: 6000,
  houseProductCodes: ['4450', '4414', '4586', '4056', '6104', '4430', '5108', '5101'],
};

export const demoEntrantNames = ['Hugo', 'Ines', 'Malik', 'Odile', 'Pablo', 'Rosa', 'Theo', 'Yuna'];

import type { OpeningRange } from '@punnet/domain/stores';

import type { DemoStore } from './types';

type Weekday = OpeningRange['day'];

const MONDAY = 1;
const TUESDAY = 2;
const WEDNESDAY = 3;
const THURSDAY = 4;
const FRIDAY = 5;
const SATURDAY = 6;
const SUNDAY = 7;

const MONDAY_TO_FRIDAY: Weekday[] = [MONDAY, TUESDAY, WEDNESDAY, THURSDAY, FRIDAY];
const MONDAY_TO_SATURDAY: Weekday[] = [...MONDAY_TO_FRIDAY, SATURDAY];
const TUESDAY_TO_SATURDAY: Weekday[] = [TUESDAY, WEDNESDAY, THURSDAY, FRIDAY, SATURDAY];

function createOpeningRanges(days: Weekday[], open: string, close: string): OpeningRange[] {
  return days.map(day => ({ day, open, close }));
}

export const demoStores: DemoStore[] = [
  {
    code: 'LYO1',
    name: 'Lyon Croix-Rousse',
    addressLines: ['24 Grande Rue de la Croix-Rousse'],
    postcode: '69004',
    city: 'Lyon',
    lat: 45.7768,
    lng: 4.8328,
    hours: [
      ...createOpeningRanges(MONDAY_TO_SATURDAY, '08:30', '19:30'),
      ...createOpeningRanges([SUNDAY], '09:00', '13:00'),
    ],
    notices: ['Ask at the fish counter and we’ll open your oysters for free.'],
  },
  {
    code: 'LYO2',
    name: 'Lyon Jean Macé',
    addressLines: ['58 avenue Berthelot'],
    postcode: '69007',
    city: 'Lyon',
    lat: 45.7458,
    lng: 4.8425,
    hours: [
      ...createOpeningRanges(MONDAY_TO_FRIDAY, '09:00', '12:30'),
      ...createOpeningRanges(MONDAY_TO_FRIDAY, '14:30', '19:30'),
      ...createOpeningRanges([SATURDAY], '08:30', '19:30'),
    ],
    notices: [],
  },
  {
    code: 'PAR1',
    name: 'Paris Bastille',
    addressLines: ['41 rue de la Roquette'],
    postcode: '75011',
    city: 'Paris',
    lat: 48.8551,
    lng: 2.3732,
    hours: [
      ...createOpeningRanges(MONDAY_TO_SATURDAY, '09:00', '21:00'),
      ...createOpeningRanges([SUNDAY], '09:00', '13:00'),
    ],
    notices: ['The butcher and fish counters close half an hour before the store.'],
  },
  {
    code: 'PAR2',
    name: 'Paris Batignolles',
    addressLines: ['32 rue des Batignolles'],
    postcode: '75017',
    city: 'Paris',
    lat: 48.8851,
    lng: 2.3208,
    hours: [
      ...createOpeningRanges(TUESDAY_TO_SATURDAY, '08:30', '13:00'),
      ...createOpeningRanges(TUESDAY_TO_SATURDAY, '15:30', '20:00'),
      ...createOpeningRanges([SUNDAY], '08:30', '13:00'),
    ],
    notices: [],
  },
  {
    code: 'MRS1',
    name: 'Marseille Vieux-Port',
    addressLines: ['18 quai de Rive Neuve'],
    postcode: '13007',
    city: 'Marseille',
    lat: 43.2927,
    lng: 5.3697,
    hours: [
      ...createOpeningRanges([MONDAY, TUESDAY, WEDNESDAY, THURSDAY], '08:00', '19:30'),
      ...createOpeningRanges([FRIDAY], '08:00', '14:00'),
      // The night market's range crosses midnight and closes on Saturday.
      ...createOpeningRanges([FRIDAY], '18:00', '01:00'),
      ...createOpeningRanges([SATURDAY], '09:00', '19:30'),
    ],
    notices: ['Night market every Friday from 18:00 to 01:00, with tastings at every counter.'],
  },
  {
    code: 'BOD1',
    name: 'Bordeaux Chartrons',
    addressLines: ['67 cours Portal'],
    postcode: '33000',
    city: 'Bordeaux',
    lat: 44.8534,
    lng: -0.5729,
    hours: [
      ...createOpeningRanges(MONDAY_TO_SATURDAY, '09:00', '20:00'),
      ...createOpeningRanges([SUNDAY], '09:00', '12:30'),
    ],
    notices: [],
  },
  {
    code: 'NTE1',
    name: 'Nantes Talensac',
    addressLines: ['9 rue de Talensac'],
    postcode: '44000',
    city: 'Nantes',
    lat: 47.2211,
    lng: -1.5578,
    hours: [
      ...createOpeningRanges(MONDAY_TO_SATURDAY, '08:00', '13:00'),
      ...createOpeningRanges(MONDAY_TO_SATURDAY, '15:00', '19:00'),
    ],
    notices: [],
  },
  {
    code: 'LIL1',
    name: 'Lille Wazemmes',
    addressLines: ['Bâtiment B', '212 rue Léon Gambetta'],
    postcode: '59000',
    city: 'Lille',
    lat: 50.6283,
    lng: 3.0519,
    hours: [
      ...createOpeningRanges(MONDAY_TO_SATURDAY, '09:00', '19:00'),
      ...createOpeningRanges([SUNDAY], '08:00', '13:00'),
    ],
    notices: [
      'The step-free entrance and the bike racks are in the courtyard.',
      'Bring your own tubs to the cheese counter and we’ll weigh them first.',
    ],
  },
];

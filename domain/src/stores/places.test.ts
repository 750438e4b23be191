import { expect, it } from 'vitest';

import { getPlaceKey, listPostcodeCandidates, rankPlaces } from './places';

const PARIS_STORE = { lat: 48.86, lng: 2.37 };

function createPlace(name, postcode, lat, lng) {
  return { name, postcode, lat, lng };
}

function rankPostcodes(rows, text) {
  return rankPlaces(rows, text, [PARIS_STORE]).map(place => place.postcode);
}

it.each([
  ['St Etienne', 'Saint-Étienne'],
  ['ste-foy', 'Sainte Foy'],
  ['Saint Albans', 'St. Albans'],
  ['Lyon 4ème', 'Lyon 04'],
  ['kings lynn', 'King’s Lynn'],
])('gives %s and %s the same key', (typedName, listedName) => {
  expect(getPlaceKey(typedName)).toBe(getPlaceKey(listedName));
});

it('does not expand "st" inside a word', () => {
  expect(getPlaceKey('East Stoke')).toBe('eaststoke');
});

it.each([
  ['sw1a1aa', ['SW1A1AA', 'SW1A', 'SW1']],
  ['N11AA', ['N11AA', 'N1']],
  ['N11', ['N11']],
  ['69004', ['69004']],
])('looks up the postcode %s as %j', (text, expected) => {
  expect(listPostcodeCandidates(text)).toEqual(expected);
});

it("merges a city's districts into one place", () => {
  const rows = [
    createPlace('Lyon', '69000', 45.74, 4.84),
    createPlace('Lyon 04', '69004', 45.78, 4.82),
  ];

  expect(rankPlaces(rows, 'lyon', [PARIS_STORE])).toEqual([
    createPlace('Lyon', '69000', expect.closeTo(45.76), expect.closeTo(4.83)),
  ]);
});

it('ranks same-named towns by their distance to a store', () => {
  const rows = [
    createPlace('Saint-Denis', '11310', 43.36, 2.22),
    createPlace('Saint-Denis', '93200', 48.94, 2.35),
  ];

  expect(rankPostcodes(rows, 'st denis')).toEqual(['93200', '11310']);
});

it('ranks an exact name before a longer one that is closer to a store', () => {
  const rows = [
    createPlace('Vienne-en-Arthies', '95510', 49.07, 1.73),
    createPlace('Vienne', '38200', 45.52, 4.87),
  ];

  expect(rankPostcodes(rows, 'vienne')).toEqual(['38200', '95510']);
});

it('ranks a town that has a store before an exact name without one', () => {
  const rows = [
    createPlace('Le Pré', '88000', 48.17, 6.45),
    createPlace('Le Pré-Saint-Gervais', '93310', 48.88, 2.4),
  ];

  expect(rankPostcodes(rows, 'le pre')).toEqual(['93310', '88000']);
});

it('keeps only the district that was typed', () => {
  const rows = [
    createPlace('Paris 01', '75001', 48.86, 2.34),
    createPlace('Paris 11', '75011', 48.86, 2.38),
  ];

  expect(rankPostcodes(rows, 'Paris 1er')).toEqual(['75001']);
});

it('drops partial words once a whole word matches', () => {
  const rows = [
    createPlace('Lyon', '69000', 45.74, 4.84),
    createPlace('Lyons-la-Forêt', '27480', 49.4, 1.48),
  ];

  expect(rankPostcodes(rows, 'lyon')).toEqual(['69000']);
});

import { expect, it } from 'vitest';

import { addQuantities, formatAmount, roundAmount, splitLeadingQuantity } from '.';

it.each([
  ['500 g', '1 kg', '1.5 kg'],
  ['600 g', '650g', '1.25 kg'],
  ['0.1 kg', '0.2 kg', '0.3 kg'],
  ['20 cl', '50 ml', '250 ml'],
  ['1,5 l', '50 cl', '2 L'],
  ['1 tbsp', '1 tsp', '4 tsp'],
  ['1 clove', '2 cloves', '3 cloves'],
  ['2 sachets', '3 sachets', '5 sachets'],
  ['2', '200 g', '2 + 200 g'],
  ['2 + 200 g', '1 kg + 1', '3 + 1.2 kg'],
  ['a few', '2', 'a few + 2'],
  ['1,500 g', '500 g', '1,500 g + 500 g'],
  ['250 g jar', '250 g jar', '250 g jar + 250 g jar'],
  [null, '2', '2'],
  [null, null, null],
])('adds %j and %j to %j', (first, second, expected) => {
  expect(addQuantities(first, second)).toBe(expected);
});

it.each([
  [0.25 / 6, 'kg', '41.7 g'],
  [1.2, 'l', '1.2 L'],
  [100 / 3, 'g', '33.3 g'],
  [0.01, null, '0.1'],
])('rounds %f %s to %s', (qty, unit, expected) => {
  expect(formatAmount(roundAmount({ qty, unit }))).toBe(expected);
});

it.each([
  ['500g flour', 'flour', '500 g'],
  ['1.5 Litres of milk', 'milk', '1.5 L'],
  ['2 red onions', 'red onions', '2'],
  ['3x lemons', 'lemons', '3'],
  ['2 x 400g tomatoes', '400g tomatoes', '2'],
  ['00 flour', '00 flour', null],
  ['70% chocolate', '70% chocolate', null],
  ['Salt', 'Salt', null],
])('splits %j into %j and %j', (input, text, qty) => {
  expect(splitLeadingQuantity(input)).toEqual({ text, qty });
});

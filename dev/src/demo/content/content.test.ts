import { describe, expect, it } from 'vitest';

import { demoPostcodes } from './postcodes';
import { demoProducts } from './products';
import { demoStores } from './stores';

function findDuplicates(values: string[]): string[] {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

describe('demoProducts', () => {
  it('contains at least 60 products', () => {
    expect(demoProducts.length).toBeGreaterThanOrEqual(60);
  });

  it.each(['produce', 'grocery', 'cheese', 'butcher', 'fish'])(
    'covers the %s department',
    department => {
      const departments = demoProducts.map(product => product.department);

      expect(departments).toContain(department);
    },
  );

  it('has unique codes, including alternate codes', () => {
    const codes = demoProducts.flatMap(product => [product.code, ...product.alternateCodes]);

    expect(findDuplicates(codes)).toEqual([]);
  });

  it('has unique till labels', () => {
    const tillLabels = demoProducts.flatMap(product => product.tillLabels);

    expect(findDuplicates(tillLabels)).toEqual([]);
  });

  it('has unique pictures', () => {
    const pictures = demoProducts.map(product => product.picture);

    expect(findDuplicates(pictures)).toEqual([]);
  });

  it('has unique tips', () => {
    const tips = demoProducts.map(product => product.tips);

    expect(findDuplicates(tips)).toEqual([]);
  });
});

describe('demoStores', () => {
  it('has unique codes', () => {
    const codes = demoStores.map(store => store.code);

    expect(findDuplicates(codes)).toEqual([]);
  });
});

describe('demoPostcodes', () => {
  const postcodes = demoPostcodes.map(entry => entry.postcode);

  it('has unique postcodes', () => {
    expect(findDuplicates(postcodes)).toEqual([]);
  });

  it('includes the postcode of every store', () => {
    const storePostcodes = demoStores.map(store => store.postcode);

    expect(postcodes).toEqual(expect.arrayContaining(storePostcodes));
  });
});

import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import {
  createProductMatcher,
  getNextBatch,
  groupIntoLines,
  listItemSchema,
  MAX_LIST_ITEMS,
  MAX_SYNCED_ITEMS,
  mergeItems,
  parseTypedItem,
  planAdditions,
  planLineEdit,
  stampChanges,
  suggestProducts,
} from '.';

const UPDATED_AT = '2027-01-06T10:00:00.000Z';
const productId = randomUUID();
const recipeId = randomUUID();

function createItem(text, overrides = {}) {
  const item = { id: randomUUID(), text, checked: false, updatedAt: UPDATED_AT, ...overrides };
  return listItemSchema.parse(item);
}

function createItems(count) {
  return Array.from({ length: count }, (_, index) => createItem(`Item ${index}`));
}

describe('adding', () => {
  it.each([
    [['500 g flour', '1 kg flour'], 'Flour', '1.5 kg'],
    [['2 tomatoes', '200 g tomatoes'], 'Tomatoes', '2 + 200 g'],
    [['salt', 'salt'], 'salt', null],
    [['1 tomato', '2 Tomatoes'], 'Tomato', '3'],
    [['Cherry', 'cherries'], 'Cherry', null],
    [['Crème fraîche', 'creme fraiche'], 'Crème fraîche', null],
  ])('makes one item of %j', (inputs, text, qty) => {
    const { changes } = planAdditions([], inputs.map(parseTypedItem), randomUUID);

    expect(changes).toMatchObject([{ text, qty }]);
  });

  it('adds to the item of the same product, whatever its name', () => {
    const flour = createItem('Flour', { qty: '200 g', productId });
    const drafts = [{ text: 'Plain flour', qty: '1 kg', productId }];

    expect(planAdditions([flour], drafts, randomUUID).changes).toEqual([
      { ...flour, qty: '1.2 kg' },
    ]);
  });

  it("keeps apart a recipe's two uses of one product", () => {
    const drafts = ['Lemon zest', 'Lemon juice'].map(text => ({ text, productId, recipeId }));

    expect(planAdditions([], drafts, randomUUID).changes).toMatchObject(drafts);
  });

  it.each([
    ['Egg yolks', 'Eggs', 2],
    ['Large eggs', 'Eggs', 1],
  ])('adds %s and %s from two recipes as %i lines', (firstText, secondText, expectedLineCount) => {
    const drafts = [firstText, secondText].map(text => ({
      text,
      productId,
      recipeId: randomUUID(),
    }));

    expect(planAdditions([], drafts, randomUUID).changes).toHaveLength(expectedLineCount);
  });

  it('keeps pâté apart from pâtes', () => {
    const drafts = [{ text: 'Pâtes' }, { text: 'Pâté' }];

    expect(planAdditions([], drafts, randomUUID).changes).toMatchObject(drafts);
  });

  it('unticks a ticked item and replaces its amount', () => {
    const eggs = createItem('Eggs', { qty: '6', checked: true });

    expect(planAdditions([eggs], [{ text: 'Eggs', qty: '2' }], randomUUID).changes).toEqual([
      { ...eggs, qty: '2', checked: false },
    ]);
  });

  it('keeps both amounts when together they exceed the length limit', () => {
    const herbs = createItem('Herbs', { qty: 'x'.repeat(120) });

    const { changes } = planAdditions([herbs], [{ text: 'Herbs', qty: '2' }], randomUUID);

    expect(changes).toMatchObject([{ id: expect.not.stringMatching(herbs.id), qty: '2' }]);
  });

  it.each([' ', 'x'.repeat(121), 'a\u0000'])('refuses the text %j', text => {
    expect(planAdditions([], [{ text }], randomUUID).refusal).toBe('invalid');
  });

  it('suggests products by the start of a word', () => {
    const products = [{ name: 'Gala apples' }, { name: 'Pineapple' }];

    expect(suggestProducts(products, 'app')).toEqual([{ name: 'Gala apples' }]);
  });

  it('suggests names that start with the query first', () => {
    const sweetPotatoes = { id: 'a', name: 'Sweet potatoes' };
    const pomegranate = { id: 'b', name: 'Pomegranate' };

    expect(suggestProducts([sweetPotatoes, pomegranate], 'po')).toEqual([
      pomegranate,
      sweetPotatoes,
    ]);
  });

  it('refuses every draft when they do not all fit', () => {
    const drafts = [{ text: 'Salt' }, { text: 'Pepper' }];

    expect(planAdditions(createItems(MAX_LIST_ITEMS - 1), drafts, randomUUID)).toEqual({
      changes: [],
      refusal: 'full',
    });
  });

  it('still adds to an existing item of a list that is over the limit', () => {
    const drafts = [{ text: 'Item 7', qty: '2' }];

    const { changes } = planAdditions(createItems(MAX_LIST_ITEMS + 1), drafts, randomUUID);

    expect(changes).toMatchObject(drafts);
  });
});

describe('lines', () => {
  const duplicates = [createItem('Milk', { qty: '1 L' }), createItem('milk', { qty: '50 cl' })];

  it('shows once what two phones added separately', () => {
    expect(groupIntoLines(duplicates)).toMatchObject([{ qty: '1.5 L' }]);
  });

  it('leaves one item after editing such a line', () => {
    const changes = planLineEdit(groupIntoLines(duplicates)[0], { text: 'Milk', qty: '1 L' });

    expect(changes).toMatchObject([{ qty: '1 L', deleted: false }, { deleted: true }]);
  });

  it('drops the product and recipe of a renamed line', () => {
    const [line] = groupIntoLines([createItem('Chard', { productId, recipeId })]);

    expect(planLineEdit(line, { text: 'Soap', qty: '' })).toMatchObject([
      { text: 'Soap', qty: null, productId: null, recipeId: null },
    ]);
  });

  it.each([
    ['churned butter', { productId, department: 'grocery' }],
    ['Butter', { productId: null, department: 'grocery' }],
    ['Brie', { productId: null, department: 'cheese' }],
    ['Batteries', { productId: null, department: null }],
  ])('matches the free text %j to %j', (text, expected) => {
    const matchProduct = createProductMatcher([
      { id: productId, name: 'Churned butter', department: 'grocery' },
      { id: randomUUID(), name: 'Butter lettuce', department: 'produce' },
      { id: randomUUID(), name: 'Brie de Meaux', department: 'cheese' },
    ]);

    expect(matchProduct({ text, productId: null })).toEqual(expected);
  });
});

describe('syncing', () => {
  const milk = createItem('Milk');

  it.each([{ deleted: true }, { checked: true }, { qty: '2' }])(
    'lets %j win a tie in either order',
    difference => {
      const winner = { ...milk, ...difference };

      expect(mergeItems([milk], [winner])).toEqual([winner]);
      expect(mergeItems([winner], [milk])).toEqual([winner]);
    },
  );

  it("stamps an edit after the item's own timestamp when the clock is behind", () => {
    const [stamped] = stampChanges({ synced: [milk], pending: [] }, [milk], 0);

    expect(stamped.updatedAt).toBe('2027-01-06T10:00:00.001Z');
  });

  it('stamps a valid item on a phone whose clock was reset to 1970', () => {
    const { changes } = planAdditions([], [{ text: 'Salt' }], randomUUID);

    const [stamped] = stampChanges({ synced: [], pending: [] }, changes, 0);

    expect(listItemSchema.safeParse(stamped).success).toBe(true);
  });

  it('sends deletions in the first batch', () => {
    const tombstone = { ...milk, deleted: true };

    const batch = getNextBatch({ pending: [...createItems(MAX_SYNCED_ITEMS), tombstone] });

    expect(batch).toHaveLength(MAX_SYNCED_ITEMS);
    expect(batch[0]).toBe(tombstone);
  });
});

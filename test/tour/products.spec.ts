import { getDemoId } from '@punnet/dev/demo/demoIds';

import { expect, test } from '../support/tour';

test('products', async ({ phone, inspectScreen }) => {
  await phone.launch('kitchen?section=products');
  await expect(phone.getButton(/Fruit & veg ·/).first()).toBeVisible();
  await inspectScreen('products');

  await phone.fill('Search products', 'spaceship');
  await inspectScreen('products-no-match');

  await phone.openLink(`products/${getDemoId('product', '4450')}`);
  await phone.tap('Add to favourites');
  await expect(phone.getButton('Remove from favourites')).toBeVisible();
  await inspectScreen('product');
});

import partition from 'lodash/partition.js';

import type { Department, ProductSummary } from '../products';
import { getLastWordKey, getNameKey } from './nameKey';
import type { ListItem } from './schemas';

const MIN_QUERY_LENGTH = 2;
const MAX_SUGGESTIONS = 6;

type NamedProduct = Pick<ProductSummary, 'id' | 'name'>;
type CatalogueProduct = Pick<ProductSummary, 'id' | 'name' | 'department'>;
type NamedItem = Pick<ListItem, 'text' | 'productId'>;

interface ProductMatch {
  /** The linked product, or the one with that very name. A guess must not promise a discount. */
  productId: string | null;
  department: Department | null;
}

export function isItemForProduct(item: NamedItem, product: NamedProduct): boolean {
  return item.productId
    ? item.productId === product.id
    : getNameKey(item.text) === getNameKey(product.name);
}

/** A few products with a word that starts with `query`. Names that start with it come first. */
export function suggestProducts<Product extends NamedProduct>(
  products: Product[],
  query: string,
): Product[] {
  const queryKey = getNameKey(query);
  if (queryKey.length < MIN_QUERY_LENGTH) {
    return [];
  }
  const [prefixMatches, otherMatches] = partition(
    products.filter(product => ` ${getNameKey(product.name)}`.includes(` ${queryKey}`)),
    product => getNameKey(product.name).startsWith(queryKey),
  );
  return [...prefixMatches, ...otherMatches].slice(0, MAX_SUGGESTIONS);
}

function getFirstWordKey(name: string): string {
  return getNameKey(name).replace(/ .*/, '');
}

/** Free text takes the department of a similar product: "eggs" that of "Free-range eggs". */
export function createProductMatcher(
  products: CatalogueProduct[],
): (item: NamedItem) => ProductMatch {
  const indexByName = (getKey: (name: string) => string): Map<string, CatalogueProduct> =>
    new Map(products.map(product => [getKey(product.name), product]));
  const productsById = new Map(products.map(product => [product.id, product]));
  const productsByName = indexByName(getNameKey);
  const productsByLastWord = indexByName(getLastWordKey);
  const productsByFirstWord = indexByName(getFirstWordKey);

  return ({ text, productId }) => {
    const product = productId ? productsById.get(productId) : productsByName.get(getNameKey(text));
    const noun = getLastWordKey(text);
    const similarProduct = product ?? productsByLastWord.get(noun) ?? productsByFirstWord.get(noun);
    return { productId: product?.id ?? productId, department: similarProduct?.department ?? null };
  };
}

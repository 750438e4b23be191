import {
  type Cell,
  type CodeResolver,
  createCodeResolver,
  formatCents,
  formatList,
  parseBoolean,
  parseCents,
  parseCount,
  parseList,
  parseMonths,
  parseUnit,
} from '@punnet/domain/imports';
import { productAdviceSchema, type ProductInput } from '@punnet/domain/products';
import snakeCase from 'lodash/snakeCase.js';

import type { Column } from './columns';

interface ProductContext {
  currency: string;
  resolveCode: CodeResolver;
}

type ProductColumn = Column<ProductInput, ProductContext>;

export function createProductContext(products: ProductInput[], currency: string): ProductContext {
  const codes = products.flatMap(product => [product.code, ...product.alternateCodes]);
  return { currency, resolveCode: createCodeResolver(codes) };
}

function parseAlternateCodes(cell: Cell, { resolveCode }: ProductContext): string[] {
  // The comma of a number such as 3,01762E+12 is no separator.
  return parseList(cell.text, /[;|\n]|,(?!\d+E\+)/i).map(text => resolveCode({ ...cell, text }));
}

const adviceColumns = productAdviceSchema.keyof().options.map((topic): ProductColumn => ({
  name: `advice_${snakeCase(topic)}`,
  field: `advice.${topic}`,
  emptyValue: '',
  parse: ({ text }) => text,
  format: product => product.advice[topic],
}));

export const productColumns: ProductColumn[] = [
  {
    name: 'code',
    field: 'code',
    isRequired: true,
    parse: (cell, { resolveCode }) => resolveCode(cell),
    format: product => product.code,
  },
  { name: 'name', field: 'name', format: product => product.name },
  {
    name: 'department',
    field: 'department',
    parse: ({ text }) => text.toLowerCase(),
    format: product => product.department,
  },
  {
    name: 'unit',
    field: 'unit',
    parse: ({ text }) => parseUnit(text),
    format: product => product.unit,
  },
  {
    name: 'price',
    field: 'priceCents',
    parse: ({ text }, { currency }) => parseCents(text, currency),
    format: product => formatCents(product.priceCents),
  },
  { name: 'origin', field: 'origin', emptyValue: '', format: product => product.origin },
  {
    name: 'description',
    field: 'description',
    // Keeps its line breaks.
    parse: ({ text }) => text,
    emptyValue: '',
    format: product => product.description,
  },
  { name: 'portion_label', field: 'portionLabel', format: product => product.portionLabel },
  {
    name: 'portion_value',
    field: 'portionValueCents',
    parse: ({ text }, { currency }) => parseCents(text, currency),
    format: product => formatCents(product.portionValueCents),
  },
  {
    name: 'season_months',
    field: 'seasonMonths',
    parse: ({ text }) => parseMonths(text),
    emptyValue: [],
    format: product => product.seasonMonths.join(', '),
  },
  { name: 'tips', field: 'tips', emptyValue: '', format: product => product.tips },
  ...adviceColumns,
  {
    name: 'storage',
    field: 'storage',
    parse: ({ text }) => text.toLowerCase(),
    format: product => product.storage,
  },
  {
    name: 'shelf_life_days',
    field: 'shelfLifeDays',
    parse: ({ text }) => parseCount(text),
    emptyValue: null,
    format: product => String(product.shelfLifeDays ?? ''),
  },
  {
    name: 'freezer_months',
    field: 'freezerMonths',
    parse: ({ text }) => parseCount(text),
    emptyValue: null,
    format: product => String(product.freezerMonths ?? ''),
  },
  {
    name: 'alternate_codes',
    field: 'alternateCodes',
    parse: parseAlternateCodes,
    emptyValue: [],
    format: product => formatList(product.alternateCodes),
  },
  {
    name: 'till_labels',
    field: 'tillLabels',
    parse: ({ text }) => parseList(text),
    emptyValue: [],
    format: product => formatList(product.tillLabels),
  },
  {
    name: 'archived',
    field: 'isArchived',
    parse: ({ text }) => parseBoolean(text),
    format: product => (product.isArchived ? 'yes' : 'no'),
  },
];

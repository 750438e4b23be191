import { randomUUID } from 'node:crypto';

import type { ImportError } from '@punnet/domain/imports';
import { type ProductAdvice, type ProductInput, productInputSchema } from '@punnet/domain/products';
import { normalizeSearchText } from '@punnet/domain/search';
import sortBy from 'lodash/sortBy.js';
import uniq from 'lodash/uniq.js';
import without from 'lodash/without.js';

import { selectProductRecords } from '../products/productRecords';
import { saveProducts } from '../products/productWrites';
import { getTableLayout } from './columns';
import { readTable } from './files/table';
import { compareRow, type Importer, listRecordsToSave } from './importer';
import { findDuplicateCodes, type ParsedRow, parseRows } from './parseRows';
import { createProductContext, productColumns } from './productColumns';

const EMPTY_ADVICE: ProductAdvice = { choose: '', store: '', freeze: '', cook: '', useUp: '' };

/** One of what the price buys: `1 kg`, `1 piece`, or a pack such as `250 g jar`. */
function getDefaultPortionLabel(unit = 'each'): string {
  if (unit === 'each') {
    return '1 piece';
  }
  return /^\d/.test(unit) ? unit : `1 ${unit}`;
}

function getDefaultFields(fields: Partial<ProductInput>): Partial<ProductInput> {
  return {
    origin: '',
    description: '',
    portionLabel: getDefaultPortionLabel(fields.unit),
    portionValueCents: fields.priceCents ?? 0,
    seasonMonths: [],
    tips: '',
    storage: fields.department === 'grocery' ? 'cupboard' : 'fridge',
    shelfLifeDays: null,
    freezerMonths: null,
    imageKey: null,
    isArchived: false,
    alternateCodes: [],
    tillLabels: [],
  };
}

/** Puts the unordered lists in one form, so that equal products compare as equal. */
function normalizeProduct(product: ProductInput): ProductInput {
  return {
    ...product,
    seasonMonths: sortBy(product.seasonMonths),
    alternateCodes: without(uniq(product.alternateCodes), product.code).sort(),
    tillLabels: uniq(product.tillLabels.map(normalizeSearchText)).sort(),
  };
}

/** `description` identifies an alias across products, and names it in a message. */
function listAliases(product: ProductInput): { column: string; description: string }[] {
  return [
    { column: 'code', description: `code ${product.code}` },
    ...product.alternateCodes.map(code => ({
      column: 'alternate_codes',
      description: `code ${code}`,
    })),
    ...product.tillLabels.map(label => ({
      column: 'till_labels',
      description: `label “${label}”`,
    })),
  ];
}

function findAliasConflicts(
  rows: ParsedRow<ProductInput>[],
  storedProducts: ProductInput[],
): ImportError[] {
  const importedCodes = new Set(rows.map(({ input }) => input.code));
  const ownersByAlias = new Map<string, ProductInput>();
  for (const product of storedProducts.filter(({ code }) => !importedCodes.has(code))) {
    listAliases(product).forEach(({ description }) => ownersByAlias.set(description, product));
  }

  const errors: ImportError[] = [];
  for (const { rowNumber, input } of rows) {
    for (const { column, description } of listAliases(input)) {
      const owner = ownersByAlias.get(description) ?? input;
      ownersByAlias.set(description, owner);
      if (owner.code !== input.code) {
        const message = `The ${description} already belongs to ${owner.name} (${owner.code}).`;
        errors.push({ row: rowNumber, column, message });
      }
    }
  }
  return errors;
}

export const productImporter: Importer = {
  tableNames: ['product', 'productAlias'],
  async createPlan(db, bytes, chain) {
    const table = await readTable(bytes, getTableLayout(productColumns));
    const storedProducts = await selectProductRecords(db);
    const productsByCode = new Map(storedProducts.map(product => [product.code, product]));

    const parsed = parseRows(table.rows, {
      columns: productColumns,
      context: createProductContext(storedProducts, chain.currency),
      schema: productInputSchema.transform(normalizeProduct),
      completeFields(fields) {
        const baseFields = productsByCode.get(fields.code ?? '') ?? getDefaultFields(fields);
        const advice = { ...EMPTY_ADVICE, ...baseFields.advice, ...fields.advice };
        return { ...baseFields, ...fields, advice };
      },
    });
    const rows = parsed.rows.map(({ rowNumber, input }) => {
      const storedProduct = productsByCode.get(input.code);
      return {
        preview: compareRow(rowNumber, input, storedProduct && normalizeProduct(storedProduct)),
        record: { ...input, id: storedProduct?.id ?? randomUUID() },
      };
    });

    return {
      rows: rows.map(({ preview }) => preview),
      errors: [
        ...parsed.errors,
        ...findDuplicateCodes(parsed.rows),
        ...findAliasConflicts(parsed.rows, storedProducts),
      ],
      ignoredColumns: table.ignoredColumns,
      save: () => saveProducts(db, listRecordsToSave(rows)),
    };
  },
};

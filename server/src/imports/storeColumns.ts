import {
  type CodeResolver,
  createCodeResolver,
  formatHours,
  formatList,
  parseDecimal,
  parseHours,
  parseList,
} from '@punnet/domain/imports';
import type { StoreInput } from '@punnet/domain/stores';
import uniq from 'lodash/uniq.js';

import type { Column } from './columns';

interface StoreContext {
  resolveCode: CodeResolver;
  resolvePostcode: CodeResolver;
}

export function createStoreContext(stores: StoreInput[]): StoreContext {
  return {
    resolveCode: createCodeResolver(stores.map(store => store.code)),
    resolvePostcode: createCodeResolver(uniq(stores.map(store => store.postcode))),
  };
}

export const storeColumns: Column<StoreInput, StoreContext>[] = [
  {
    name: 'code',
    field: 'code',
    isRequired: true,
    parse: (cell, { resolveCode }) => resolveCode(cell).toUpperCase(),
    format: store => store.code,
  },
  { name: 'name', field: 'name', format: store => store.name },
  {
    name: 'address',
    field: 'addressLines',
    parse: ({ text }) => parseList(text),
    format: store => formatList(store.addressLines),
  },
  {
    name: 'postcode',
    field: 'postcode',
    parse: (cell, { resolvePostcode }) => resolvePostcode(cell),
    format: store => store.postcode,
  },
  { name: 'city', field: 'city', format: store => store.city },
  {
    name: 'lat',
    field: 'lat',
    parse: ({ text }) => parseDecimal(text),
    format: store => String(store.lat),
  },
  {
    name: 'lng',
    field: 'lng',
    parse: ({ text }) => parseDecimal(text),
    format: store => String(store.lng),
  },
  { name: 'time_zone', field: 'timeZone', format: store => store.timeZone },
  {
    name: 'hours',
    field: 'hours',
    parse: ({ text }) => parseHours(text),
    emptyValue: [],
    format: store => formatHours(store.hours),
  },
  {
    name: 'notices',
    field: 'notices',
    parse: ({ text }) => parseList(text),
    emptyValue: [],
    format: store => formatList(store.notices),
  },
];

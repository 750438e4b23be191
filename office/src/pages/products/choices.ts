import { moment } from '@punnet/domain/calendar';
import { type Department, DEPARTMENTS, storagePlaceSchema } from '@punnet/domain/products';
import capitalize from 'lodash/capitalize.js';

export const DEPARTMENT_NAMES: Record<Department, string> = {
  produce: 'Fruit & veg',
  grocery: 'Grocery',
  cheese: 'Cheese',
  butcher: 'Butcher',
  fish: 'Fish',
};

export const DEPARTMENT_CHOICES = DEPARTMENTS.map(id => ({ id, name: DEPARTMENT_NAMES[id] }));
export const STORAGE_CHOICES = storagePlaceSchema.options.map(id => ({ id, name: capitalize(id) }));
export const MONTH_CHOICES = moment.monthsShort().map((name, index) => ({ id: index + 1, name }));

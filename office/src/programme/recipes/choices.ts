import { ALLERGENS, COURSES } from '@punnet/domain/recipes';
import upperFirst from 'lodash/upperFirst.js';

export const COURSE_CHOICES = COURSES.map(id => ({ id, name: upperFirst(id) }));
export const ALLERGEN_CHOICES = ALLERGENS.map(id => ({ id, name: upperFirst(id) }));

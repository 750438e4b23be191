import { formatDate, formatMoney } from '@punnet/domain/format';
import { formatHours, type ImportRow } from '@punnet/domain/imports';
import type { OpeningRange } from '@punnet/domain/stores';

const IDENTIFYING_FIELDS = ['code', 'name', 'title', 'placeName', 'validFrom', 'stores'];

export function formatImportValue(field: string, value: unknown, currency: string): string {
  if (field.endsWith('Cents')) {
    return formatMoney(value as number, currency);
  }
  switch (field) {
    case 'validFrom':
    case 'validTo':
      return formatDate(value as string, 'dayMonthYear');
    case 'stores':
      return (value as string[]).join(', ') || 'All stores';
    case 'hours':
      return formatHours(value as OpeningRange[]);
    case 'isArchived':
      return value ? 'Yes' : '';
    case 'advice':
      return Object.values(value as object)
        .filter(Boolean)
        .join(' ');
    default:
      return [value].flat().join(', ');
  }
}

/** The fields that identify a row, that a new row fills or that a changed row changes. */
export function listPreviewFields(rows: ImportRow[], currency: string): string[] {
  function isFieldAffected(field: string, { values, previousValues }: ImportRow): boolean {
    return previousValues
      ? field in previousValues
      : formatImportValue(field, values[field], currency) !== '';
  }

  return Object.keys(rows[0]?.values ?? {}).filter(
    field => IDENTIFYING_FIELDS.includes(field) || rows.some(row => isFieldAffected(field, row)),
  );
}

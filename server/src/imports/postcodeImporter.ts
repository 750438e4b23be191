import uniqBy from 'lodash/uniqBy.js';

import { insertPostcodes, type Postcode } from '../stores/postcodes';
import { readGeonamesFile } from './files/geonames';
import { compareRow, type Importer, listRecordsToSave } from './importer';

function getPostcodeKey({ country, code, placeName }: Postcode): string {
  return [country, code, placeName].join('\t');
}

export const postcodeImporter: Importer = {
  tableNames: ['postcode'],
  async createPlan(db, bytes) {
    const parsed = readGeonamesFile(bytes);
    const storedPostcodes = await db
      .selectFrom('postcode')
      .select(['country', 'code', 'placeName', 'lat', 'lng'])
      .execute();
    const postcodesByKey = new Map(
      storedPostcodes.map(postcode => [getPostcodeKey(postcode), postcode]),
    );

    // GeoNames repeats a place that lies in several districts.
    const distinctRows = uniqBy(parsed.rows, ({ input }) => getPostcodeKey(input));
    const rows = distinctRows.map(({ rowNumber, input }) => ({
      preview: compareRow(rowNumber, input, postcodesByKey.get(getPostcodeKey(input))),
      record: input,
    }));

    return {
      rows: rows.map(({ preview }) => preview),
      errors: parsed.errors,
      ignoredColumns: [],
      save: () => insertPostcodes(db, listRecordsToSave(rows)),
    };
  },
};

import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { DATE_ORDERS } from '@/domain/import/csvTypes';
import { parseCsv } from '@/domain/import/parseCsv';
import { WEIGHT_UNITS } from '@/domain/units';
import { createImportPreview } from '../importPreview';
import samples from '../samples/expected.json';

const timeZone = 'Europe/Berlin';

test.each(samples)('$file with $arguments gives its expected preview', async (sample) => {
  const optionValue = sample.arguments[1];

  const result = await parseCsv(readFileSync(join(__dirname, '../samples', sample.file)), {
    unit: WEIGHT_UNITS.find((unit) => unit === optionValue),
    dateOrder: DATE_ORDERS.find((dateOrder) => dateOrder === optionValue),
    now: '2027-01-08T08:41:00.000Z',
    timeZone,
  });

  expect(result.status === 'failed' ? result : createImportPreview(result, timeZone)).toMatchObject(
    sample.expected,
  );
});

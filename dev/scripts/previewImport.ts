import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import * as v from 'valibot';
import { DATE_ORDERS } from '@/domain/import/csvTypes';
import { parseCsv } from '@/domain/import/parseCsv';
import { WEIGHT_UNITS } from '@/domain/units';
import { createI18n } from '@/i18n/createI18n';
import { systemClock } from '@/services/platform/clock';
import { createImportPreview } from '../import/importPreview';

const USAGE =
  'Usage: npm run import:preview -- FILE [--unit kg|lb] [--date-order dmy|mdy|ymd] [--medication NAME]';

async function printPreview(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { unit: { type: 'string' }, 'date-order': { type: 'string' }, medication: { type: 'string' } },
  });
  const [filePath] = v.parse(v.strictTuple([v.string(USAGE)], USAGE), positionals);
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();

  // npm runs scripts in the repository root and passes the caller's directory as INIT_CWD.
  const result = await parseCsv(await readFile(resolve(process.env.INIT_CWD ?? '', filePath)), {
    unit: v.parse(v.optional(v.picklist(WEIGHT_UNITS, USAGE)), values.unit),
    dateOrder: v.parse(v.optional(v.picklist(DATE_ORDERS, USAGE)), values['date-order']),
    medicationName: values.medication,
    now: systemClock.now(),
    timeZone,
  });
  if (result.status === 'failed') {
    throw new Error(createI18n('en').t(`import:csvErrors.${result.error.code}`, { replace: result.error }));
  }
  console.log(JSON.stringify(createImportPreview(result, timeZone), null, 2));
}

printPreview().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});

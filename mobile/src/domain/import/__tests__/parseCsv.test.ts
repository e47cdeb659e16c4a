import * as fc from 'fast-check';
import * as v from 'valibot';
import { weightEntrySchema } from '../../entities';
import type { CsvOptions } from '../csvTypes';
import { parseCsv } from '../parseCsv';
import { MAX_CSV_BYTE_COUNT, MAX_CSV_ROW_COUNT } from '../readTable';

const settings = { now: '2027-01-08T08:41:00.000Z', timeZone: 'Europe/Berlin' };
const NOON = '2026-02-18T11:00:00.000Z';

function parseText(text: string, options: CsvOptions = {}) {
  return parseCsv(new TextEncoder().encode(text), { ...settings, ...options });
}

async function parseContent(text: string, options: CsvOptions = {}) {
  const result = await parseText(text, options);
  if (result.status !== 'parsed') throw new Error(`Expected a parsed file, got ${JSON.stringify(result)}`);
  return result.content;
}

describe('layout', () => {
  test.each([
    ['tabs', 'Date\tWeight (kg)\n2026-02-18\t86.9'],
    ['a "sep=" line', 'sep=~\r\nDate~Weight (kg)\r\n2026-02-18~86.9'],
    ['upper case and stray spaces', ' DATUM ; KÖRPERGEWICHT IN KG \n 18.02.2026 ; "86,9" '],
    ['a title that contains another delimiter', 'Weight, 2026, "Anna\n\nDate;Weight [kg]\n2026-02-18;86.9'],
    ['comments and a repeated header', 'Date,kg\n# new scale,1\nDate,kg\n\n2026-02-18,86.9'],
    ['mixed line endings', 'Date,weightKg\r\n\r2026-02-18,86.9\n'],
    ['a trailing delimiter', 'Date,Weight (kg)\n2026-02-18,86.9,'],
    ['scientific notation', 'Date,kg\n2026-02-18,8.69E+01'],
    ['full-width digits', 'Date,kg\n2026-02-18,８６.９'],
    ['a unit row', 'Date,Weight\n,kg\n2026-02-18,86.9'],
    ['a unit column', 'Date,Weight,Unit\n2026-02-18,86.9,kg'],
    ['grams with a thousands separator', 'Datum;Gewicht (g)\n18.02.2026;86.900'],
    ['a weekday column', 'Tag;Datum;Gewicht\nMi;18.02.2026;86,9kg'],
    [
      'a trend and a target before the weight',
      'Date,Weight trend (kg),Gewicht (Ziel),Weight (kg)\n2026-02-18,88,75,86.9',
    ],
  ])('reads a file with %s', async (_, text) => {
    expect(await parseContent(text)).toMatchObject({
      weights: [{ measuredAt: NOON, weightKg: 86.9 }],
      skippedLines: [],
    });
  });

  test('lists the columns that are not imported', async () => {
    const content = await parseContent('Date,BMI,Weight (kg),Site,\n2026-02-18,30,86.9,Arm,');

    expect(content.ignoredColumnNames).toEqual(['BMI', 'Site']);
  });

  test('counts the line breaks inside a note in later line numbers', async () => {
    const content = await parseContent('Date,kg,Note\n2026-02-18,86.9,"a\nb"\n2026-02-19,abc,');

    expect(content.skippedLines).toMatchObject([{ lineNumber: 4 }]);
  });

  test('reads no value of a second table as a weight', async () => {
    const content = await parseContent('Date,kg\n2026-02-18,86.9\n\nFoods\nDate,Calories In\n2026-02-18,350');

    expect(content).toMatchObject({
      weights: [{ weightKg: 86.9 }],
      skippedLines: [{ lineNumber: 5, reason: 'otherTable' }],
    });
  });

  test('a time without a date does not take the date of the reading above it', async () => {
    const content = await parseContent('Time,kg\n2026-02-18,86.9\n7:05,87.1');

    expect(content.skippedLines).toMatchObject([{ lineNumber: 3, reason: 'invalidDate' }]);
  });

  test.each(['Shot', 'Jab'])('next to a %s column, the time belongs to the injection', async (name) => {
    const content = await parseContent(`Date,${name},Time,kg\n2026-02-18,Wegovy 1 mg,20:00,86.9`);

    expect(content).toMatchObject({
      weights: [{ measuredAt: NOON }],
      injections: [{ injectedAt: '2026-02-18T19:00:00.000Z' }],
    });
  });

  test('keeps a repeated reading once', async () => {
    const content = await parseContent('Date,kg\n2026-02-18,86.9\n2026-02-18,86.9');

    expect(content).toMatchObject({ weights: [{ weightKg: 86.9 }], repeatedCount: 1 });
  });
});

describe('dates', () => {
  test.each([
    ['18. Februar 2026', NOON],
    ['Mi., 18.02.26', NOON],
    ['18-Feb-26', NOON],
    ['20260218', NOON],
    ['46071', NOON],
    ['46071,29513888', '2026-02-18T06:05:00.000Z'],
    ['2/18/26', NOON],
    ['18/02/2026 19:05', '2026-02-18T18:05:00.000Z'],
    ['Wednesday, February 18th, 2026 at 7:05\u202FPM', '2026-02-18T18:05:00.000Z'],
    ['Feb 18, 2026 12:05 a.m.', '2026-02-17T23:05:00.000Z'],
    ['3. Mrz. 2026, 7.05 Uhr', '2026-03-03T06:05:00.000Z'],
    ['2026-02-18 07:05:12 -0500', '2026-02-18T12:05:00.000Z'],
  ])('reads %j', async (date, measuredAt) => {
    expect((await parseContent(`Date;kg\n${date};86.9`)).weights).toMatchObject([{ measuredAt }]);
  });

  test('one unambiguous date settles the order of the others', async () => {
    const { weights } = await parseContent('Date,kg\n02/04/2026,87.4\n02/18/2026,86.9');

    expect(weights[0]?.measuredAt).toBe('2026-02-04T11:00:00.000Z');
  });

  test.each([
    ['contradicting dates', ['02/04/2026', '02/18/2026', '19/02/2026']],
    ['a leading number that can be a year', ['26-02-04', '26-02-18']],
    ['dotted dates that only fit with the month first', ['02.04.2026', '02.18.2026']],
  ])('asks for the order of %s', async (_, dates) => {
    const result = await parseText(`Date,kg\n${dates.map((date) => `${date},87`).join('\n')}`);

    expect(result).toMatchObject({ status: 'incomplete', dateAmbiguity: { text: dates[0] } });
  });
});

describe('units', () => {
  test.each(['14 st 7 lb', '14st7', '14.5 st'])('reads %j as 92.08 kg', async (cell) => {
    expect((await parseContent(`Date,Weight\n2026-02-18,${cell}`)).weights).toMatchObject([
      { weightKg: 92.08 },
    ]);
  });

  test('the unit in the file takes precedence over the option', async () => {
    const { weights } = await parseContent('Date,Weight (kg)\n2026-02-18,86.9', { unit: 'lb' });

    expect(weights).toMatchObject([{ weightKg: 86.9 }]);
  });

  test.each([
    ['a target in the title', 'Goal 75 kg\nDate,Weight\n2026-02-18,191'],
    ['the ambiguous unit "Pfund"', 'Datum;Gewicht (Pfund)\n18.02.2026;191'],
    ['a header with two units', 'Date,Weight (kg/lb)\n2026-02-18,191'],
    ['cells with different units', 'Date,Weight\n2026-02-16,87 kg\n2026-02-17,191 lb\n2026-02-18,191'],
  ])('asks for the unit despite %s', async (_, text) => {
    expect(await parseText(text)).toMatchObject({ status: 'incomplete', isUnitMissing: true });
  });
});

describe('injections', () => {
  test.each([
    ['linker Oberarm', 'upper_arm_left'],
    ['Thigh (R)', 'thigh_right'],
    ['abdomen_right', 'abdomen_right'],
    ['Bauch', null],
    ['Left hip', null],
  ])('reads the site %j as %j', async (cell, site) => {
    const { injections } = await parseContent(`Date,Medication,Site\n2026-02-18,Wegovy,${cell}`);

    expect(injections).toMatchObject([{ site }]);
  });

  test('completes a dose with the unit of its column', async () => {
    const { injections } = await parseContent('Datum;Medikament;Dosis (mg)\n18.02.2026;Wegovy;0,25');

    expect(injections).toMatchObject([{ dose: '0,25 mg' }]);
  });

  test('leaves out doses without a medication column until the medication is given', async () => {
    const text = 'Date,Dose\n2026-02-18,1 mg';

    expect(await parseContent(text)).toMatchObject({ injections: [], lacksMedicationColumn: true });
    expect(await parseContent(text, { medicationName: 'Wegovy' })).toMatchObject({
      injections: [{ medicationName: 'Wegovy', dose: '1 mg' }],
    });
  });
});

test.each([
  ['extraCells', 'Date,kg,Note\n2026-02-18,86,9,'],
  ['invalidDate', 'Date,kg\n30.02.2026,86.9'],
  ['invalidTime', 'Date,Time,kg\n2026-02-18,25:00,86.9'],
  ['dateOutOfRange', 'Date,kg\n2027-01-09,86.9'],
  ['dateOutOfRange', 'Date,kg\n1970-01-01,86.9'],
  ['invalidWeight', 'Date,kg\n2026-02-18,about 87'],
  ['weightOutOfRange', 'Date,kg\n2026-02-18,869'],
  ['missingMedication', 'Date,Injection\n2026-02-18,x'],
  ['unclearTakenStatus', 'Date,Medication,Taken\n2026-02-18,Wegovy,maybe'],
  ['textTooLong', `Date,kg,Note\n2026-02-18,86.9,${'a'.repeat(501)}`],
])('skips a line with the reason %s', async (reason, text) => {
  expect(await parseContent(text)).toMatchObject({
    weights: [],
    injections: [],
    skippedLines: [{ lineNumber: 2, reason }],
  });
});

test("today's value without a time is imported before noon", async () => {
  const { weights } = await parseContent('Date,kg\n2027-01-08,86.9');

  expect(weights).toMatchObject([{ measuredAt: settings.now }]);
});

describe('unreadable files', () => {
  test.each([
    ['emptyFile', ' \n'],
    ['noDateColumn', 'Week,Weight\n1,87'],
    ['noValueColumn', 'Date,Target weight\n2026-02-18,75'],
    ['duplicateColumn', 'Date,Weight,Weight\n2026-02-18,87,64'],
    ['severalPeople', 'Name,Date,kg\nAnna,2026-02-18,87\nBen,2026-02-18,74'],
    ['severalPeople', 'Time,Family Members,kg\n2026-02-18,Anna,87\n2026-02-18,Ben,74'],
    ['malformedQuotes', 'Date,kg,Note\n2026-02-18,87,"open\n2026-02-19,86,'],
    ['tooManyRows', `Date,kg\n${'2026-02-18,87\n'.repeat(MAX_CSV_ROW_COUNT + 1)}`],
    ['fileTooLarge', 'a'.repeat(MAX_CSV_BYTE_COUNT + 1)],
  ])('fails with %s', async (code, text) => {
    expect(await parseText(text)).toMatchObject({ status: 'failed', error: { code } });
  });

  test.each(['latin1', 'utf16le'] as const)('fails for %s text', async (encoding) => {
    const result = await parseCsv(Buffer.from('Datum;Körpergewicht', encoding), settings);

    expect(result).toEqual({ status: 'failed', error: { code: 'notUtf8' } });
  });
});

test('arbitrary text gives valid entries or a typed result', async () => {
  const cell = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom(
      '2026-02-18',
      '9999-12-31T23:59-12:00',
      '0000-01-01',
      '1/2/26',
      '7:05 pm',
      '86,9',
      '191 lb',
      '"',
      '',
    ),
  );
  const header = fc.constantFrom('', 'sep=', 'Date;kg;Note\n', 'Date;Time;Weight;Shot\n');
  const property = fc.property(header, fc.array(fc.array(cell, { maxLength: 4 })), async (prefix, rows) => {
    const result = await parseText(prefix + rows.map((row) => row.join(';')).join('\n'));

    expect(v.is(v.array(weightEntrySchema), result.status === 'parsed' ? result.content.weights : [])).toBe(
      true,
    );
  });

  await fc.assert(property, { seed: 1, numRuns: 1000 });
});

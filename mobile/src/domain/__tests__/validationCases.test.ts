import * as v from 'valibot';
import { cases, validData } from '../../../../server/tests/validation-cases.json';
import { ENTITY_SCHEMAS, type EntityName } from '../entityNames';
import { isFutureEntryTime } from '../limits';

const NOW = '2027-01-08T08:41:00.000Z';
/** The forms check these against the clock, which the entity schemas do not have. */
const ENTRY_TIME_FIELDS = ['measuredAt', 'injectedAt', 'takenAt', 'date'];

// The server's tests read the same file, so both sides accept the same values.
test.each(cases)('case $#: $entity with $field $value has isValid $isValid', (validationCase) => {
  const { field, value, repeat, isValid } = validationCase;
  const entity = validationCase.entity as EntityName;
  const data = {
    ...validData[entity],
    [field]: typeof value === 'string' ? value.repeat(repeat ?? 1) : value,
  };
  const isFuture =
    ENTRY_TIME_FIELDS.includes(field) && typeof value === 'string' && isFutureEntryTime(value, NOW);

  expect(v.is(ENTITY_SCHEMAS[entity], data) && !isFuture).toBe(isValid);
});

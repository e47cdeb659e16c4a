import * as fc from 'fast-check';
import { DAY_MS, MINUTE_MS } from '@/domain/dates';
import type { EntityName } from '@/domain/entityNames';
import { ENTITY_NAMES } from '@/domain/entityNames';

const PHONE_COUNT = 3;

/** One of the few records that all phones edit, so that their edits collide. */
export interface Slot {
  entity: EntityName;
  index: number;
}

export interface Edit {
  /** `moveToDevice` is a deletion for every entity but a photo. `saveInvalid` writes a row that the server rejects. */
  action: 'save' | 'delete' | 'moveToDevice' | 'saveInvalid';
  slot: Slot;
}

/** What happens to one request. An `Edit` is made on the same phone while the request is in flight. */
export type RequestFault = 'none' | 'lostRequest' | 'lostResponse' | 'expiredToken' | Edit;

export type Step =
  | { type: 'edit'; edit: Edit }
  | { type: 'sync'; faults: RequestFault[] }
  /** The process dies after `statementCount` SQL statements of a sync, and is started again. */
  | { type: 'crash'; statementCount: number }
  | { type: 'setClock'; offsetMs: number }
  | { type: 'replaceEpoch' };

export interface History {
  clockOffsetsMs: number[];
  steps: { phoneIndex: number; step: Step }[];
}

const clockOffsetArbitrary = fc.oneof(
  fc.constantFrom(0, -DAY_MS, DAY_MS, 4 * MINUTE_MS),
  fc.integer({ min: -DAY_MS, max: DAY_MS }),
);

function createStepArbitrary(slots: Slot[]): fc.Arbitrary<Step> {
  const edit = fc.record<Edit>({
    action: fc.constantFrom('save', 'save', 'save', 'save', 'delete', 'moveToDevice', 'saveInvalid'),
    slot: fc.constantFrom(...slots),
  });
  const fault = fc.oneof(
    { weight: 3, arbitrary: fc.constantFrom('none', 'lostRequest', 'lostResponse', 'expiredToken') },
    { weight: 1, arbitrary: edit },
  );
  return fc.oneof(
    { weight: 10, arbitrary: fc.record({ type: fc.constant('edit'), edit }) },
    {
      weight: 8,
      arbitrary: fc.record({ type: fc.constant('sync'), faults: fc.array(fault, { maxLength: 3 }) }),
    },
    { weight: 3, arbitrary: fc.record({ type: fc.constant('crash'), statementCount: fc.nat(40) }) },
    { weight: 1, arbitrary: fc.record({ type: fc.constant('setClock'), offsetMs: clockOffsetArbitrary }) },
    { weight: 1, arbitrary: fc.record({ type: fc.constant('replaceEpoch') }) },
  );
}

const slotArbitrary = fc.record<Slot>({ entity: fc.constantFrom(...ENTITY_NAMES), index: fc.nat(1) });

export const historyArbitrary = fc.array(slotArbitrary, { minLength: 1, maxLength: 4 }).chain((slots) =>
  fc.record<History>({
    clockOffsetsMs: fc.array(clockOffsetArbitrary, { minLength: PHONE_COUNT, maxLength: PHONE_COUNT }),
    steps: fc.array(fc.record({ phoneIndex: fc.nat(PHONE_COUNT - 1), step: createStepArbitrary(slots) }), {
      minLength: 4,
      maxLength: 40,
      size: 'max',
    }),
  }),
);

import type { Condition, FieldDef, Step } from '@field-service/domain';
import { choice, FAILED_OUTCOMES, field, is, isNot, OPTIONAL, reading, when, yesNo } from './fields.ts';

export function arrive(...first: FieldDef[]): Step {
  const fields = [
    ...first,
    field('gps', 'gps', 'Your position'),
    field('photo', 'shopfront', 'Shop front', { min: 1, max: 2 }),
    choice(
      'visit_outcome',
      'Can the visit go ahead?',
      ['Can proceed', 'Shop closed', 'Owner refused', 'Shop not found', 'Cooler missing', 'Unsafe'],
      { role: 'outcome', flagOptions: ['cooler_missing', 'unsafe'] },
    ),
    ...when(
      is('visit_outcome', ...FAILED_OUTCOMES),
      field('text', 'outcome_note', 'What happened?', { input: 'multiline' }),
      field('voice', 'outcome_voice', 'Voice note', OPTIONAL),
    ),
  ];
  return { id: 'arrive', title: { en: 'Arrive' }, fields };
}

export function identify(prefix = '', serial: Partial<FieldDef> = { role: 'serial' }): FieldDef[] {
  return [
    yesNo(`${prefix}plate_readable`, 'Can you read the rating plate?'),
    ...when(
      is(`${prefix}plate_readable`, 'yes'),
      field('text', `${prefix}serial`, 'Serial number', { input: 'scan', min: 4, max: 30, ...serial }),
    ),
    field('text', `${prefix}asset_tag`, 'Asset tag', { ...OPTIONAL, input: 'scan' }),
    field('photo', `${prefix}plate_photo`, 'Rating plate'),
  ];
}

export const POWER = [
  reading('supply_v', 'Live to neutral', 'V', [0, 480], [207, 253]),
  reading('neutral_earth_v', 'Neutral to earth', 'V', [0, 300], [0, 5]),
  choice('earthing', 'Earthing', ['Good', 'Poor', 'None'], { flagOptions: ['none'] }),
  choice('socket', 'Socket', ['Dedicated 6 A', 'Dedicated 16 A', 'Shared', 'Extension board', 'None']),
  choice('stabiliser', 'Stabiliser', ['Built in', 'External', 'None', 'Faulty']),
];

export function runTest(leastMinutes = 30): FieldDef[] {
  return [
    yesNo('powered', 'Is the unit running?'),
    ...when(is('powered', 'no'), choice('no_power_reason', 'Why not?', ['Power cut', 'No socket', 'Unit dead'])),
    ...when(
      is('powered', 'yes'),
      reading('ambient_c', 'Room temperature', '°C', [-20, 55], [10, 43]),
      reading('run_min', 'Time running', 'min', [0, 1440], [leastMinutes]),
      choice('cabinet_kind', 'Cooler or freezer?', ['Cooler', 'Freezer']),
      reading('cabinet_c', 'Cabinet temperature', '°C', [-40, 60], undefined, {
        healthy: [
          { min: 1, max: 8, when: is('cabinet_kind', 'cooler') },
          { min: -25, max: -18, when: is('cabinet_kind', 'freezer') },
        ],
        hint: { en: 'After a fresh start it should be falling.' },
      }),
      reading('current_a', 'Current', 'A', [0, 20], [0.5, 4], { hint: { en: 'Or as the rating plate says.' } }),
      choice('noise', 'Noise', ['Normal', 'Rattle', 'Loud']),
      field('photo', 'thermometer_photo', 'Thermometer'),
    ),
  ];
}

const unsigned: Condition = is('signer_role', 'nobody_would_sign');

export const SIGN_OFF = [
  choice('signer_role', 'Who signs?', ['Owner', 'Staff', 'Depot keeper', 'Nobody would sign']),
  ...when(isNot('signer_role', 'nobody_would_sign'), field('signature', 'signature', 'Signature')),
  ...when(unsigned, field('text', 'no_sign_reason', 'Why would nobody sign?')),
  field('number', 'rating', 'Their rating, 1 to 5', { ...OPTIONAL, min: 1, max: 5, integer: true }),
  field('text', 'remarks', 'Remarks', { ...OPTIONAL, input: 'multiline' }),
  field('voice', 'voice', 'Voice note', OPTIONAL),
];

import type { JobType, Step } from '@field-service/domain';
import { arrive, identify, POWER, runTest, SIGN_OFF } from './blocks.ts';
import { choice, count, field, is, isNot, OPTIONAL, reading, step, when, yesNo } from './fields.ts';

const MANY = { kind: 'multi_choice' } as const;
const VERDICT = { role: 'verdict' } as const;
const PARTS = {
  gasket: 'Door gasket',
  hinges_glass: 'Hinges and glass',
  fans: 'Fans',
  lights: 'Lights',
  thermostat: 'Thermostat',
  cord_plug: 'Cord and plug',
};

const model = field('text', 'model', 'Model', { role: 'model' });
const capacity = reading('capacity_l', 'Capacity', 'L', [30, 1500]);
const refrigerant = choice('refrigerant', 'Refrigerant', ['R290', 'R600a', 'R134a', 'R404A', 'Other']);
const challan = field('text', 'challan_no', 'Delivery challan number');
const levelled = field('checkbox', 'levelled', 'The unit stands level');
const tilted = yesNo('tilted', 'Was it tilted on the way?');
const rearGap = (healthy?: [number]) => reading('rear_gap_cm', 'Gap behind the unit', 'cm', [0, 200], healthy);
const identifyStep = step('Identify', identify());
const runStep = step('Run test', runTest());
const signStep = step('Sign off', SIGN_OFF);
const installable = isNot('transit_damage', 'cannot_install');
const repairable = isNot('grade_in', 'd_beyond_repair');
const leaves = isNot('move', 'within_outlet');
const notDepot = isNot('move', 'to_depot');

export const STARTER_FORMS: Record<JobType, Step[]> = {
  recce: [
    arrive(),
    step('Outlet', [
      choice('channel', 'Kind of outlet', [
        'Grocery',
        'Paan kiosk',
        'Eatery',
        'Bakery or sweets',
        'Chemist',
        'Fuel station',
        'Other',
      ]),
      field('text', 'contact_name', 'Contact name'),
      field('text', 'contact_phone', 'Contact phone', { input: 'digits', min: 10, max: 10 }),
      count('cases_per_week', 'Cases sold a week', 500, OPTIONAL),
      count('competitor_coolers', "Competitors' coolers", 20),
      yesNo('pin_correct', 'Is the map pin right?', { role: 'pin_correct' }),
    ]),
    step('Space', [
      reading('width_cm', 'Width', 'cm', [0, 1000], [70]),
      reading('depth_cm', 'Depth', 'cm', [0, 1000], [75]),
      reading('height_cm', 'Height', 'cm', [0, 600], [210]),
      reading('doorway_cm', 'Doorway width', 'cm', [30, 500], [75]),
      count('stairs', 'Stairs to climb', 100),
      yesNo('floor_level', 'Is the floor level?'),
      choice('exposure', 'Exposure', ['Shaded', 'Sun', 'Rain', 'Near stove']),
      field('photo', 'spot_photo', 'The spot', { min: 1, max: 4 }),
    ]),
    step('Power', [
      POWER,
      reading('socket_distance_m', 'Distance to the socket', 'm', [0, 30], [0, 2]),
      reading('supply_hours', 'Supply each day', 'h', [0, 24], [16, 24]),
      field('photo', 'socket_photo', 'The socket'),
    ]),
    step('Verdict', [
      choice('verdict', 'Can it take a cooler?', ['Suitable', 'Suitable after work', 'Unsuitable'], VERDICT),
      when(isNot('verdict', 'unsuitable'), choice('size', 'Size', ['Up to 150 L', '300 L', '450 L', '650 L or more'])),
      when(
        is('verdict', 'suitable_after_work'),
        choice('work_needed', 'Work needed', ['Socket', 'Earthing', 'Shade', 'Clear space'], MANY),
      ),
      when(is('verdict', 'unsuitable'), field('text', 'reason', 'Why not?')),
    ]),
    signStep,
  ],
  installation: [
    arrive(),
    step('Unit', [
      identify(),
      model,
      capacity,
      refrigerant,
      challan,
      choice('transit_damage', 'Damage in transit', ['None', 'Cosmetic', 'Cannot install'], VERDICT),
      when(is('transit_damage', 'cosmetic', 'cannot_install'), field('photo', 'damage_photo', 'The damage')),
    ]),
    step(
      'Place',
      [
        field('before_after', 'spot', 'The spot'),
        rearGap([10]),
        levelled,
        tilted,
        when(is('tilted', 'yes'), reading('rest_min', 'Time left standing', 'min', [0, 2880], [240])),
        count('shelves', 'Shelves', 12),
      ],
      installable,
    ),
    step('Power', POWER, installable),
    step('Run test', runTest(), installable),
    signStep,
  ],
  deployment: [
    arrive(),
    identifyStep,
    step('Run test', [
      runTest(),
      yesNo('lights_ok', 'Do the lights work?'),
      yesNo('door_self_closes', 'Does the door close by itself?'),
    ]),
    step('Stock', [
      field('before_after', 'stocking', 'Stocking'),
      reading('fill_pct', 'How full', '%', [0, 100], [70, 100]),
      reading('own_brand_pct', 'Own brand', '%', [0, 100], [90, 100]),
      yesNo('branding_ok', 'Is the branding right?'),
    ]),
    step('Handover', [
      field('text', 'agreement_no', 'Agreement number', { role: 'agreement' }),
      field('photo', 'agreement_photo', 'The agreement', { min: 1, max: 4 }),
      reading('deposit_inr', 'Deposit', '₹', [0, 100_000], undefined, OPTIONAL),
      when({ field: 'deposit_inr', above: 0 }, field('text', 'receipt_no', 'Receipt number')),
      field('checkbox', 'care_explained', 'I explained how to care for it'),
      count('keys', 'Keys handed over', 4, OPTIONAL),
    ]),
    signStep,
  ],
  amc: [
    arrive(),
    identifyStep,
    step('As found', [
      choice('found_state', 'How did you find it?', ['Cooling', 'Weak', 'Dead', 'Switched off']),
      reading('found_c', 'Temperature as found', '°C', [-40, 60]),
      reading('own_brand_pct', 'Own brand', '%', [0, 100], undefined, OPTIONAL),
      POWER,
    ]),
    step('Clean', [
      field('before_after', 'condenser', 'Condenser'),
      field('checkbox', 'drain_cleared', 'Drain cleared'),
      field('checkbox', 'interior_cleaned', 'Inside cleaned'),
    ]),
    step('Inspect', [
      Object.entries(PARTS).map(([key, label]) => choice(key, label, ['OK', 'Repaired', 'Replaced', 'Faulty'])),
      yesNo('oil_or_leak', 'Any oil or leak?'),
      when(
        { any: [is('oil_or_leak', 'yes'), ...Object.keys(PARTS).map((key) => is(key, 'faulty'))] },
        field('photo', 'fault_photo', 'The fault'),
      ),
    ]),
    step('Run test', [
      runTest(),
      choice('result', 'Result', ['Working', 'Needs part', 'Needs workshop', 'Needs replacement'], VERDICT),
    ]),
    signStep,
  ],
  changeover: [
    arrive(),
    identifyStep,
    step('Scope', [
      choice('change', 'What changes?', ['Branding', 'Header light', 'Shelves', 'Controller', 'Use'], {
        ...MANY,
        role: 'configuration',
      }),
      when(
        is('change', 'branding'),
        field('text', 'from_brand', 'Old brand'),
        field('text', 'to_brand', 'New brand', { role: 'brand' }),
      ),
      field('text', 'campaign_code', 'Campaign code', OPTIONAL),
      when(is('change', 'controller', 'use'), reading('setpoint_c', 'Set point', '°C', [-30, 15])),
    ]),
    step('Work', [
      field('before_after', 'front', 'Front'),
      field('before_after', 'sides', 'Sides', OPTIONAL),
      count('panels', 'Panels changed', 8),
      reading('vinyl_sqft', 'Vinyl used', 'sq ft', [0, 100], undefined, OPTIONAL),
      choice('old_material', 'The old material', ['Returned', 'Scrapped', 'Left']),
      field('checkbox', 'vents_clear', 'The vents are clear'),
    ]),
    runStep,
    signStep,
  ],
  refurbishment: [
    arrive(choice('place', 'Where is the work done?', ['Outlet', 'Workshop'], { role: 'place' })),
    identifyStep,
    step('Assess', [
      choice('grade_in', 'Grade as found', ['A, good', 'B, worn', 'C, poor', 'D, beyond repair']),
      choice('faults', 'Faults', ['Compressor', 'Leak', 'Fan', 'Controller', 'Wiring', 'Door', 'Rust'], MANY),
      field('photo', 'fault_photos', 'The faults', { min: 1, max: 8 }),
    ]),
    step(
      'Sealed system',
      [
        yesNo('opened', 'Was it opened?'),
        when(
          is('opened', 'yes'),
          refrigerant,
          field('checkbox', 'ventilated_no_flame', 'Ventilated, with no flame', {
            hint: { en: 'R290 and R600a burn.' },
          }),
          reading('vacuum_micron', 'Vacuum', 'micron', [50, 25_000], [undefined, 500]),
          reading('charge_g', 'Charge', 'g', [10, 1000], undefined, {
            hint: { en: 'Within 5 % of the rating plate.' },
          }),
          choice('leak_test', 'Leak test', ['Pass', 'Fail']),
          field('text', 'compressor_serial', 'New compressor serial', { ...OPTIONAL, input: 'scan' }),
        ),
      ],
      repairable,
    ),
    step(
      'Body',
      [
        field('before_after', 'exterior', 'Outside'),
        field('before_after', 'interior', 'Inside'),
        reading('labour_h', 'Labour', 'h', [0, 80]),
      ],
      repairable,
    ),
    step('Test', [reading('insulation_mohm', 'Insulation', 'MΩ', [0, 10_000], [2]), runTest(120)], repairable),
    step('Sign off', [choice('grade_out', 'Grade now', ['A', 'B', 'C', 'Scrap'], VERDICT), SIGN_OFF]),
  ],
  relocation: [
    arrive(),
    step('Identify', [
      identify(),
      choice('move', 'Where does it go?', ['Within outlet', 'Other outlet', 'To depot'], VERDICT),
      choice('reason', 'Why?', ['Low sales', 'Shop closed', 'Misuse', 'Owner asked', 'Renovation']),
      when(is('move', 'other_outlet'), field('outlet', 'destination', 'New outlet', { role: 'destination' })),
    ]),
    step('Pick up', [
      choice('condition_out', 'Condition', ['Good', 'Damaged', 'Dead']),
      field('before_after', 'source_spot', 'The old spot'),
      field('checkbox', 'emptied', 'The unit is empty'),
      when(leaves, field('signature', 'release_signature', 'Release signature')),
    ]),
    step(
      'Transport',
      [
        field('text', 'vehicle_no', 'Vehicle number'),
        challan,
        reading('distance_km', 'Distance', 'km', [0, 1500]),
        tilted,
      ],
      leaves,
    ),
    step('Drop', [
      field('gps', 'destination_gps', 'Position at the drop', { role: 'destination_gps' }),
      field('before_after', 'new_spot', 'The new spot'),
      yesNo('new_damage', 'Any new damage?'),
      when(notDepot, rearGap()),
    ]),
    step('Power and run test', [POWER, runTest()], notDepot),
    signStep,
  ],
  replacement: [
    arrive(),
    step('Old unit', [
      choice('reason', 'Why is it replaced?', ['Beyond repair', 'Repeat faults', 'Upsize', 'Downsize', 'Stolen']),
      when(
        isNot('reason', 'stolen'),
        ...identify('old_'),
        choice('old_goes_to', 'Where does it go?', ['Workshop', 'Depot', 'Scrap'], { role: 'disposal' }),
      ),
      when(is('reason', 'stolen'), field('text', 'report_no', 'Police report number', OPTIONAL)),
    ]),
    step('New unit', [
      identify('new_', { role: 'new_serial', differsFrom: 'old_serial' }),
      model,
      capacity,
      choice('new_or_refurbished', 'New or refurbished?', ['New', 'Refurbished']),
      challan,
    ]),
    step('Swap', [
      field('before_after', 'swap', 'The swap'),
      rearGap(),
      levelled,
      yesNo('stock_moved', 'Was the stock moved over?'),
    ]),
    step('Power', POWER),
    runStep,
    signStep,
  ],
};

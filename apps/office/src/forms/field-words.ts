import type { FieldKind, FieldRole } from '@field-service/domain';

export const KIND_NAMES: Record<FieldKind, string> = {
  text: 'Text',
  number: 'Number',
  choice: 'One choice',
  multi_choice: 'Several choices',
  checkbox: 'Tick box',
  photo: 'Photos',
  before_after: 'Before and after photos',
  signature: 'Signature',
  voice: 'Voice note',
  gps: 'Position',
  outlet: 'Another outlet',
};

export const INPUT_NAMES = {
  '': 'One line',
  multiline: 'Several lines',
  digits: 'Digits only',
  scan: 'Barcode or QR code, or typed',
};

export const ROLE_WORDS: Record<FieldRole, [name: string, meaning: string]> = {
  outcome: ['Outcome of the visit', 'Any answer but "can proceed" is a failed visit, which opens a follow-up job.'],
  place: ['Place of work', 'Work in the workshop is never flagged as off site, and leaves the unit in stock.'],
  serial: ["Unit's serial", "Finds the unit that approval changes, and is flagged if it is not the job's unit."],
  new_serial: ["New unit's serial", "In a replacement, the unit that takes the old one's place."],
  model: ["Unit's model", 'Stored on a unit that the visit brings in.'],
  verdict: ['Result of the work', 'Decides what approval does to the unit, and whether a follow-up job opens.'],
  destination: ['Destination outlet', 'In a relocation, approval moves the unit to this outlet.'],
  destination_gps: ['Position at the destination', "Compared with the destination's pin instead of the job's outlet."],
  pin_correct: ['Whether the pin is right', 'After "no", the reviewer is offered to move the pin.'],
  brand: ['New brand', 'In a changeover, stored on the unit.'],
  configuration: ['New configuration', 'In a changeover, stored on the unit.'],
  agreement: ['Agreement number', 'In a deployment, stored on the unit.'],
  disposal: ['Where the old unit goes', 'In a replacement, "scrap" retires the old unit for good.'],
};

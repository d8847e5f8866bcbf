import type { IMPORT_FIELDS, ImportKind } from '@field-service/domain';

type Described<Kind extends ImportKind> = {
  title: string;
  /** How a row finds its record. */
  rule: string;
  fields: Record<keyof (typeof IMPORT_FIELDS)[Kind], [label: string, hint: string]>;
  example: string[];
};

/** The examples name one another, so that they can be imported in this order. */
export const KINDS: { [Kind in ImportKind]: Described<Kind> } = {
  outlets: {
    title: 'Outlets',
    rule: 'A row with a known code changes that outlet. Any other row adds one.',
    fields: {
      name: ['Name', "The shop's name"],
      code: ['Code', 'Made if there is none'],
      region: ['Region', 'Made if it is new'],
      lat: ['Latitude', 'Degrees, as 12.9716'],
      lng: ['Longitude', 'Degrees, as 77.5946'],
      position: ['Position', 'Both in one column, as 12.9716, 77.5946'],
      address: ['Address', 'Any text'],
    },
    example: [
      'Name,Code,Region,Latitude,Longitude,Address',
      'Example Stores,EX-001,North,28.6139,77.2090,"12 Market Road, Delhi"',
      'Example Kiosk,EX-002,South,,,Beach Road',
    ],
  },
  users: {
    title: 'Users',
    rule: 'A row with a known e-mail changes that user. Any other row adds one. Nobody is sent a mail.',
    fields: {
      email: ['E-mail', 'Used to sign in'],
      name: ['Name', 'Taken from the e-mail if empty'],
      lastName: ['Last name', 'If it has a column of its own'],
      role: ['Role', 'technician, supervisor or ops'],
      region: ['Regions', 'Several as North; South'],
      active: ['Active', '"No" or "Resigned" deactivates a user'],
    },
    example: [
      'Email,Name,Role,Regions',
      'technician@example.org,Example Technician,technician,North',
      'supervisor@example.org,Example Supervisor,supervisor,"North; South"',
    ],
  },
  equipment: {
    title: 'Equipment',
    rule: 'A row with a known serial changes that unit. Any other row adds one. Import its outlet first.',
    fields: {
      serial: ['Serial', 'As on the rating plate'],
      model: ['Model', 'Any text'],
      outlet: ['Outlet', 'Code or name; empty for a unit in stock'],
      status: ['Status', 'installed, in service or removed'],
    },
    example: [
      'Serial,Model,Outlet code,Status',
      'EX-10001,Visi cooler 320 L,EX-001,in service',
      'EX-10002,Chest freezer 200 L,,removed',
    ],
  },
  jobs: {
    title: 'Jobs',
    rule: 'A row adds a job, unless its outlet has one of that type on that date. Import outlets and users first.',
    fields: {
      outlet: ['Outlet', 'Code or name'],
      type: ['Job type', 'Such as AMC or Installation'],
      technician: ['Technician', 'E-mail or name'],
      date: ['Date', 'Best as 2030-04-23'],
      serial: ['Serial', 'If the outlet has several units'],
      jobId: ['Job id', 'Only in an exported list'],
    },
    example: ['Outlet code,Job type,Technician,Date,Serial', 'EX-001,AMC,technician@example.org,2030-04-23,EX-10001'],
  },
};

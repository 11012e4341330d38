import type { SampleOrder } from '../sample-order.js';

export const INFRASTRUCTURE_ORDERS: SampleOrder[] = [
  {
    eoNumber: 90030,
    ageInDays: 27,
    title: 'Inspecting Rural Bridges on School Bus Routes',
    text: `
      Section 1. Purpose. Small counties own many of the oldest bridges in the Nation and employ few of the
        engineers who can inspect them.
      Sec. 2. Inspections. (a) The Secretary of Transportation (Secretary) shall offer free bridge
        inspections to counties with fewer than 25,000 residents.
      (b) Bridges that carry school buses shall be inspected before all others.
      (c) Within 45 days of the date of this order, the Secretary shall tell each eligible county how to
        request an inspection.
      Sec. 3. Amendment. Executive Order 89502 of October 11, 1979 (Federal Engineering Assistance to
        States), is amended by inserting “and counties” after “States” wherever it appears.`,
    summary: {
      sentences: [
        'Offers free bridge inspections to counties with fewer than 25,000 people. § 2(a)',
        'Bridges that carry school buses will be checked before the rest. § 2(b)',
      ],
      provisions: [
        'Counties must be told how to ask for an inspection within 45 days. § 2(c)',
        'An older order on engineering help for states now covers counties too. § 3',
      ],
      impactScore: 3,
      impactRationale: 'Adds a service for small counties at the Transportation Department.',
      topics: ['infrastructure'],
      affectedGroups: ['state-and-local-governments'],
    },
  },
  {
    eoNumber: 90026,
    ageInDays: 96,
    title: 'Shifting Federal Electricity Use Away From Peak Hours',
    text: `
      Section 1. Peak Hours. (a) The Administrator of General Services shall reduce electricity use in
        Federal office buildings whenever a grid operator warns of a shortage.
      (b) Government vehicles at those buildings shall be charged overnight where practicable.
      Sec. 2. Exemptions. This order does not apply to hospitals, laboratories, or air traffic facilities.
      Sec. 3. Printed Reports. Section 3 of {90010} is hereby revoked.`,
    summary: {
      sentences: [
        'Requires federal office buildings to use less power when the grid is running short. § 1(a)',
        'Hospitals, labs and air traffic sites are exempt. § 2',
      ],
      provisions: [
        'Government vehicles are to be charged overnight where possible. § 1(b)',
        'Part of an earlier order on measuring energy use is revoked. § 3',
      ],
      impactScore: 3,
      impactRationale: 'Changes how the General Services Administration runs its buildings.',
      topics: ['energy', 'infrastructure'],
      affectedGroups: [],
    },
  },
  {
    eoNumber: 90025,
    ageInDays: 118,
    title: 'Adopting Updated Survey Coordinates for Federal Maps',
    text: `
      Section 1. Reference System. Agencies shall state positions and elevations on new maps in the
        reference system most recently published by the Secretary of Commerce.
      Sec. 2. Conversion. Within 1 year of the date of this order, the Secretary of Commerce shall release
        free software that converts older survey records.
      Sec. 3. Boundaries. A change of coordinates under this order moves no property line.`,
  },
  {
    eoNumber: 90010,
    ageInDays: 519,
    title: 'Measuring Energy Use in Federal Buildings',
    text: `
      Section 1. Policy. The Government should know how much energy each of its buildings consumes.
      Sec. 2. Meters. Within 1 year of the date of this order, the Administrator of General Services shall
        install hourly energy meters in each Federal building larger than 50,000 square feet.
      Sec. 3. Printed Reports. The manager of each such building shall post a printed report of its energy
        use in the lobby every month.`,
    summary: {
      sentences: [
        'Requires hourly energy meters in federal buildings larger than 50,000 square feet. § 2',
        'Each building must post its energy use in the lobby every month. § 3',
      ],
      provisions: ['The meters must be in place within 1 year. § 2'],
      impactScore: 2,
      impactRationale: 'Collects data on federal buildings and sets no limit on energy use.',
      topics: ['energy'],
      affectedGroups: [],
    },
  },
];

import type { SampleOrder } from '../sample-order.js';

export const FOREIGN_AFFAIRS_ORDERS: SampleOrder[] = [
  {
    eoNumber: 90021,
    ageInDays: 222,
    title:
      'Designating the International Commission for the Exchange of Ocean Weather Observations, the Joint Secretariat for the Marking and Charting of Undersea Cables, and the Intergovernmental Bureau for the Tracking of Icebergs in Shipping Lanes as Public International Organizations, Granting Their Officers and Employees Certain Privileges While on Official Duty in the United States, Providing for the Duty-Free Entry of Their Scientific Instruments, and Assigning Related Functions to the Secretary of State',
    text: `
      Section 1. Designation. The three ocean science bodies named in the title of this order are designated
        as public international organizations.
      Sec. 2. Privileges. (a) Their scientific instruments shall enter the United States free of customs
        duties.
      (b) The Secretary of State shall keep a list of the officers and employees who are covered while on
        official duty.`,
    summary: {
      sentences: [
        'Gives three ocean science bodies the legal status of international organizations. § 1',
        'They can bring in their research tools free of import tax. § 2(a)',
      ],
      provisions: ['The State Department must keep a list of the staff who are covered. § 2(b)'],
      impactScore: 1,
      impactRationale: 'An administrative step that concerns only the named bodies and their staff.',
      topics: ['foreign-policy'],
      affectedGroups: [],
    },
  },
  {
    eoNumber: null,
    ageInDays: 322,
    title: 'Returning the Bell of the Schooner Halcyon Star to Its Home Port',
    text: `
      Section 1. Return. Within 180 days of the date of this order, the Secretary of State shall return the
        bell of the schooner Halcyon Star, now held in a Federal collection, to the country from which the
        ship sailed.
      Sec. 2. Replica. A copy of the bell shall be cast for public display before the original departs.`,
    summary: {
      sentences: [
        'Directs the State Department to return the bell of a sailing ship to the country it came from. § 1',
        'A copy will be made for public display. § 2',
      ],
      provisions: ['The bell must be returned within 180 days. § 1'],
      impactScore: 1,
      impactRationale: 'A ceremonial act with no effect on rules or services.',
      topics: ['foreign-policy', 'culture'],
      affectedGroups: [],
    },
  },
];

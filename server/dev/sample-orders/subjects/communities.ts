import type { SampleOrder } from '../sample-order.js';

export const COMMUNITY_ORDERS: SampleOrder[] = [
  {
    eoNumber: 90028,
    ageInDays: 61,
    title: 'Teaching Native Languages in Federally Funded Tribal Schools',
    text: `
      Section 1. Language Classes. (a) At the request of a Tribal government, the Secretary of the Interior
        shall offer classes in the language of that Tribe at the federally funded schools that serve its
        children.
      (b) A fluent speaker approved by the Tribe may teach those classes without a college degree.
      Sec. 2. Recordings. Recordings and lesson books made for the classes shall belong to the Tribe.`,
    summary: {
      sentences: [
        'Lets Tribes ask for classes in their own language at the federally funded schools their children attend. § 1(a)',
        'Fluent speakers approved by the Tribe can teach without a college degree. § 1(b)',
      ],
      provisions: ['The Tribe owns the recordings and lesson books. § 2'],
      impactScore: 3,
      impactRationale: 'Changes teaching rules at schools that the Interior Department funds.',
      topics: ['education', 'culture'],
      affectedGroups: ['tribal-nations', 'students'],
    },
  },
  {
    eoNumber: 90022,
    ageInDays: 222,
    title: 'Continuing the Work of the Lighthouse Council',
    text: `
      Section 1. Extension. {90001} is hereby extended for 2 additional years.
      Sec. 2. Members. Current members may continue to serve without a new appointment.`,
    summary: {
      sentences: [
        'Keeps the Council on Historic Lighthouses running for 2 more years. § 1',
        'Its current members may stay on. § 2',
      ],
      provisions: ['Members do not need to be appointed again. § 2'],
      impactScore: 1,
      impactRationale: 'Extends an advisory council and gives it no new duties.',
      topics: ['culture'],
      affectedGroups: [],
    },
  },
  {
    eoNumber: 90016,
    ageInDays: 341,
    title: 'Shortening Waits for Evidence Testing at Crime Laboratories',
    text: `
      Section 1. Purpose. Victims and defendants alike wait for trial while evidence sits untested.
      Sec. 2. Federal Assistance. (a) The Attorney General shall accept for free testing at Federal
        laboratories any evidence that has waited more than 90 days at a State or local crime laboratory.
      (b) Evidence in cases of violent crime shall be tested before other evidence.
      Sec. 3. Reporting. The Attorney General shall publish average testing times every year.`,
    summary: {
      sentences: [
        'Lets state and local crime labs send evidence to federal labs once it has waited more than 90 days. § 2(a)',
        'The testing is free, and violent crime cases go ahead of others. § 2(a), 2(b)',
      ],
      provisions: ['Average testing times must be published every year. § 3'],
      impactScore: 3,
      impactRationale: 'Changes which cases the labs of the Justice Department accept.',
      topics: ['justice'],
      affectedGroups: ['state-and-local-governments'],
    },
  },
  {
    eoNumber: 90013,
    ageInDays: 424,
    title: 'Holding Citizenship Ceremonies in the National Parks',
    text: `
      Section 1. Ceremonies. The Secretary of Homeland Security shall hold at least 100 ceremonies for new
        citizens in the national parks each year.
      Sec. 2. Entrance Fees. New citizens and their guests shall pay no entrance fee on the day of the
        ceremony.
      Sec. 3. Eligibility. This order does not change who may become a citizen.`,
    summary: {
      sentences: [
        'Calls for at least 100 ceremonies for new citizens in national parks each year. § 1',
        'It does not change who can become a citizen. § 3',
      ],
      provisions: ['New citizens and their guests enter the park for free that day. § 2'],
      impactScore: 1,
      impactRationale: 'Concerns only where ceremonies take place.',
      topics: ['immigration', 'culture'],
      affectedGroups: ['immigrants'],
    },
  },
  {
    eoNumber: 90001,
    ageInDays: 726,
    title: 'Establishing the Council on Historic Lighthouses',
    text: `
      Section 1. Establishment. There is established the Council on Historic Lighthouses (Council), which
        shall recommend which federally owned lighthouses to repair and open to visitors.
      Sec. 2. Survey. Within 1 year of the date of this order, the Council shall report on the condition of
        each such lighthouse.
      Sec. 3. Termination. The Council shall terminate 18 months after the date of this order.`,
    summary: {
      sentences: [
        'Creates a council to suggest which federal lighthouses to repair and open to visitors. § 1',
        'It is set to end after 18 months. § 3',
      ],
      provisions: ['A report on the state of each lighthouse is due within 1 year. § 2'],
      impactScore: 2,
      impactRationale: 'Starts a council that gives advice and makes no rules.',
      topics: ['culture'],
      affectedGroups: [],
    },
  },
];

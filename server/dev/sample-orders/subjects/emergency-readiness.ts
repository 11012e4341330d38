import type { SampleOrder } from '../sample-order.js';

export const EMERGENCY_READINESS_ORDERS: SampleOrder[] = [
  {
    eoNumber: 90039,
    ageInDays: 1,
    title: 'Expanding Flood Warnings for River Communities',
    text: `
      Section 1. Purpose. Many towns on small rivers have no gauge upstream, and learn of a flood only when
        the water arrives. An hour of warning gives residents time to move people, animals, and vehicles to
        higher ground.
      Sec. 2. River Gauges. (a) Within 30 days of the date of this order, the Secretary of the Interior
        (Secretary) shall list the communities that have flooded in the past 10 years and have no gauge
        upstream.
      (b) Within 2 years of the date of this order, the Secretary shall install 400 river gauges above the
        listed communities to warn of floods, beginning where schools or hospitals stand in the flood plain.
      (c) Each new gauge shall report the water level at least every 15 minutes and shall have a backup
        source of power.
      Sec. 3. Public Access. (a) The Secretary shall publish all gauge readings online without charge.
      (b) The Secretary shall offer county and Tribal emergency managers an automatic message whenever a
        river nears flood stage.
      Sec. 4. General Provisions. No gauge shall be placed on private land without the written permission of
        the owner.`,
    summary: {
      sentences: [
        'Directs the Interior Department to add 400 river gauges that warn towns of floods. § 2(b)',
        'They will serve places that flooded in the past 10 years and have no gauge upstream. § 2(a), 2(b)',
        'Anyone will be able to see the readings online for free. § 3(a)',
      ],
      provisions: [
        'A list of the towns is due within 30 days. § 2(a)',
        'Each gauge must report the water level at least every 15 minutes. § 2(c)',
        'County and Tribal officials can get a message when a river is close to flooding. § 3(b)',
      ],
      impactScore: 3,
      impactRationale: 'Expands a warning service that the Interior Department runs.',
      topics: ['environment', 'technology'],
      affectedGroups: ['state-and-local-governments', 'tribal-nations'],
    },
  },
  {
    eoNumber: 90023,
    ageInDays: 174,
    title: 'Adjusting Rates of Pay for Federal Wildland Firefighters',
    hasImageAnnex: true,
    text: `
      Section 1. Rates of Pay. The rates of basic pay for Federal wildland firefighters are those shown in
        the table in the Annex to this order.
      Sec. 2. Rest Periods. A firefighter who completes 14 consecutive days on a fire assignment shall
        receive 3 days of paid rest.
      Sec. 3. Effective Date. This order shall take effect 30 days after the date of this order.`,
    summary: {
      sentences: [
        'Sets the pay rates for federal workers who fight wildfires. § 1',
        'The rates are in a table attached to the order. § 1',
        'They start 30 days after the date of the order. § 3',
      ],
      provisions: ['Firefighters get 3 days of paid rest after 14 days in a row on a fire. § 2'],
      impactScore: 2,
      impactRationale: 'Changes pay and rest rules for a narrow group of federal workers.',
      topics: ['labor', 'government'],
      affectedGroups: ['federal-employees'],
    },
  },
  {
    eoNumber: 90011,
    ageInDays: 470,
    title: 'Establishing the Advisory Committee on Long-Term Recovery',
    text: `
      Section 1. Establishment. There is established the Advisory Committee on Long-Term Recovery
        (Committee), which shall advise the President on how towns rebuild after disasters.
      Sec. 2. Membership. The Committee shall have 15 unpaid members, including mayors, builders, and
        disaster survivors.
      Sec. 3. Termination. The Committee shall terminate 2 years after the date of this order.`,
    summary: {
      sentences: [
        'Creates a committee to advise the President on how towns rebuild after disasters. § 1',
        'It is set to end after 2 years. § 3',
      ],
      provisions: ['Its 15 unpaid members include mayors, builders and survivors. § 2'],
      impactScore: 2,
      impactRationale: 'Starts a committee that gives advice and makes no rules.',
      topics: ['infrastructure', 'government'],
      affectedGroups: [],
    },
  },
  {
    eoNumber: 90009,
    ageInDays: 521,
    title: 'Making Emergency Alerts Accessible to People With Disabilities',
    text: `
      Section 1. Policy. A warning protects only those who can see, hear, or read it.
      Sec. 2. Formats. (a) Agencies shall issue each emergency alert in text, audio, and American Sign
        Language.
      (b) Every televised Federal emergency briefing shall carry live captions.
      Sec. 3. Testing. Within 180 days of the date of this order, agencies shall test their alerts with
        people who are deaf or blind.`,
    summary: {
      sentences: [
        'Requires federal emergency alerts to go out in text, audio and sign language. § 2(a)',
        'Agencies must test the alerts with people who are deaf or blind. § 3',
      ],
      provisions: [
        'Emergency briefings on TV must have live captions. § 2(b)',
        'The tests are due within 180 days. § 3',
      ],
      impactScore: 4,
      impactRationale: 'Changes how a large group of people gets emergency warnings.',
      topics: ['civil-rights', 'technology'],
      affectedGroups: ['people-with-disabilities'],
    },
  },
];

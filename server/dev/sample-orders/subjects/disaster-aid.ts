import type { SampleOrder } from '../sample-order.js';

export const DISASTER_AID_ORDERS: SampleOrder[] = [
  {
    eoNumber: 90041,
    ageInDays: 0,
    title: 'Creating One Application for Federal Disaster Aid',
    text: `
      Section 1. Purpose. A family that loses its home to a flood, fire, or storm may have to describe that
        loss to five agencies on five forms. Each form asks for papers that the disaster may have destroyed.
        It is the policy of my Administration that a survivor should apply once and receive a prompt answer.
      Sec. 2. Single Application. (a) Within 180 days of the date of this order, the Secretary of Homeland
        Security (Secretary) shall open one application through which households, farms, and small
        businesses may request every form of Federal disaster aid.
      (b) The Secretary of Agriculture, the Secretary of Labor, the Secretary of Housing and Urban
        Development, and the Administrator of the Small Business Administration shall accept that
        application in place of their own forms. No agency shall ask an applicant for information that the
        application already contains.
      (c) The application shall be offered online, by telephone, and on paper at each disaster recovery
        center.
      Sec. 3. Prompt Decisions. (a) Each agency shall decide a request for emergency housing or food aid no
        later than 10 days after receiving a complete application.
      (b) A notice that denies aid shall state the reason, list any missing document, and explain how to
        appeal.
      (c) Where a deed or lease has been lost, agencies shall accept any of the following as proof of
        residence:
      (i) a utility bill or pay statement;
      (ii) a school enrollment record; or
      (iii) a signed statement from a local or Tribal official.
      Sec. 4. Privacy. Agencies may share the information of an applicant with one another only with the
        consent of the applicant, and only to deliver aid or to detect duplicate payments.
      Sec. 5. Implementation. (a) Within 14 days of the date of this order, each agency named in section 2
        of this order shall designate a senior official to lead its part of this work.
      (b) Within 45 days of the date of this order, the Secretary shall publish a draft of the application
        for public comment.
      (c) The Secretary shall consider whether State and local aid programs could use the same application.
      Sec. 6. Earlier Orders. (a) {90004} is hereby superseded.
      (b) {90015} is hereby revoked.
      (c) Executive Order 89640 of May 9, 1988 (Filing of Disaster Claims by Mail), is hereby revoked.
      (d) Section 3 of {90020} is hereby revoked.
      (e) Section 2(a) of {90009} is amended by inserting “and each notice of disaster aid” after “each
        emergency alert”.
      (f) {90011} is hereby extended for 2 additional years.
      Sec. 7. General Provisions. (a) This order does not change who qualifies for aid or the amount of aid
        that a statute allows.
      (b) Agencies shall carry out this order with funds that the Congress has already provided.`,
    summary: {
      sentences: [
        'Directs agencies to replace their disaster aid forms with one application for households, farms and small businesses. § 2(a), 2(b)',
        'The Department of Homeland Security must open it within 180 days. § 2(a)',
        'People will be able to apply online, by phone or on paper. § 2(c)',
        'Agencies must decide on emergency housing or food aid within 10 days of getting a complete application. § 3(a)',
        'The order does not change who qualifies or how much aid they can get. § 7(a)',
      ],
      provisions: [
        'Agencies may not ask again for details that are already in the application. § 2(b)',
        'A denial must give the reason, list missing papers and explain how to appeal. § 3(b)',
        'People who lost a deed or lease can show a utility bill or pay statement instead. § 3(c), 3(c)(i)',
        'Agencies need the consent of an applicant to share details with each other. § 4',
        'A draft of the application is due for public comment within 45 days. § 5(b)',
      ],
      impactScore: 5,
      impactRationale:
        'Changes how several agencies take and decide requests for disaster aid across the country.',
      topics: ['government', 'technology'],
      affectedGroups: ['families-and-children', 'small-businesses', 'farmers-and-ranchers'],
    },
  },
  {
    eoNumber: 90020,
    ageInDays: 223,
    title: 'Pausing Loan Payments for Small Businesses After a Disaster',
    text: `
      Section 1. Purpose. A shop that is closed by a storm earns nothing while its bills continue to arrive.
      Sec. 2. Payment Pause. (a) The Administrator of the Small Business Administration shall offer a pause
        of 6 months in payments on direct loans to each small business in a declared disaster area.
      (b) No late fee shall be charged during the pause.
      Sec. 3. Requests. A business shall request the pause on a separate form filed with its district
        office.`,
    summary: {
      sentences: [
        'Lets small businesses in disaster areas pause payments on some federal loans for 6 months. § 2(a)',
        'A business must ask for the pause on a separate form. § 3',
      ],
      provisions: [
        'The pause covers direct loans from the Small Business Administration. § 2(a)',
        'No late fees are charged during the pause. § 2(b)',
      ],
      impactScore: 3,
      impactRationale: 'Changes loan payment rules at the Small Business Administration.',
      topics: ['economy'],
      affectedGroups: ['small-businesses'],
    },
  },
  {
    eoNumber: 90015,
    ageInDays: 383,
    title: 'Verifying Residence in Claims for Disaster Housing Aid',
    text: `
      Section 1. Proof of Residence. The Secretary of Homeland Security shall require a deed or lease before
        paying a claim for disaster housing aid.
      Sec. 2. Lost Documents. An applicant whose documents were destroyed shall have 60 days to obtain
        copies, and may remain in temporary shelter during that time.`,
    summary: {
      sentences: [
        'Requires people to show a deed or lease before they get disaster housing aid. § 1',
        'Those whose papers were destroyed have 60 days to get copies. § 2',
      ],
      provisions: ['People may stay in temporary shelter while they wait for copies. § 2'],
      impactScore: 3,
      impactRationale: 'Changes how the Department of Homeland Security checks housing claims.',
      topics: ['government'],
      affectedGroups: ['families-and-children'],
    },
  },
  {
    eoNumber: 90004,
    ageInDays: 655,
    title: 'Publishing a Directory of Federal Disaster Programs',
    text: `
      Section 1. Directory. Within 120 days of the date of this order, the Secretary of Homeland Security
        shall publish an online directory of Federal disaster programs, with a link to the form for each.
      Sec. 2. Updates. Each agency shall confirm every year that its entries in the directory are correct.`,
    summary: {
      sentences: [
        'Calls for an online list of federal disaster programs, with a link to each form. § 1',
        'Agencies must check their entries every year. § 2',
      ],
      provisions: ['The list is due within 120 days. § 1'],
      impactScore: 2,
      impactRationale: 'Gathers facts about existing programs and leaves their rules as they are.',
      topics: ['government'],
      affectedGroups: [],
    },
  },
];

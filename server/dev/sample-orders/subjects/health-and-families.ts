import type { SampleOrder } from '../sample-order.js';

export const HEALTH_AND_FAMILY_ORDERS: SampleOrder[] = [
  {
    eoNumber: 90032,
    ageInDays: 20,
    title: 'Preventing Shortages of Common Medicines',
    text: `
      Section 1. Purpose. Some of the medicines that hospitals use every day come from a single factory.
        When that factory stops, patients across the country wait for treatment.
      Sec. 2. Medicine Reserve. (a) Within 30 days of the date of this order, the Secretary of Health and
        Human Services (Secretary) shall name the 50 common medicines most likely to run short.
      (b) The Secretary shall build a reserve of each named medicine that is large enough to last 6 months.
      (c) During a shortage, the Secretary shall release the reserve to hospitals and pharmacies according
        to patient need.
      Sec. 3. Early Notice. (a) New Federal contracts for a named medicine shall require the maker to give
        notice of 90 days before a planned stop in production.
      (b) The Secretary shall keep a public list of current shortages and update it every week.`,
    summary: {
      sentences: [
        'Directs the health department to stock enough of 50 common medicines to last 6 months. § 2(a), 2(b)',
        'In a shortage, the supply will go to hospitals and pharmacies based on patient need. § 2(c)',
        'Drug makers with new federal contracts must give notice 90 days before a planned stop in making those medicines. § 3(a)',
      ],
      provisions: [
        'The list of medicines is due within 30 days. § 2(a)',
        'A public list of shortages must be updated every week. § 3(b)',
      ],
      impactScore: 4,
      impactRationale: 'Changes supply and notice rules for drug makers, hospitals and pharmacies.',
      topics: ['health'],
      affectedGroups: ['patients', 'federal-contractors'],
    },
  },
  {
    eoNumber: 90029,
    ageInDays: 44,
    title: 'Crediting Military Training Toward Civilian Apprenticeships',
    text: `
      Section 1. Purpose. A mechanic who has repaired aircraft in uniform should not have to start again as
        a beginner.
      Sec. 2. Credit for Training. (a) The Secretary of Labor shall count the military training of veterans
        toward the hours required in registered apprenticeships.
      (b) Within 120 days of the date of this order, the Secretary of Labor shall publish a table that
        matches military jobs to civilian trades.
      Sec. 3. Records. The Secretary of Defense shall give each departing service member a record of his or
        her training hours.`,
    summary: {
      sentences: [
        'Lets veterans count military training toward the hours needed to finish an apprenticeship. § 2(a)',
        'Service members will get a record of their training hours when they leave. § 3',
      ],
      provisions: ['A table that matches military jobs to civilian trades is due within 120 days. § 2(b)'],
      impactScore: 3,
      impactRationale: 'Changes apprenticeship rules at the Labor Department.',
      topics: ['labor', 'defense', 'education'],
      affectedGroups: ['veterans', 'workers'],
    },
  },
  {
    eoNumber: 90027,
    ageInDays: 94,
    title: 'Lengthening Moving Leave for Military Spouses',
    text: `
      Section 1. Purpose. Federal employees who are married to service members need more paid leave when the
        family is ordered to move.
      Sec. 2. Amendment. Section 2 of {90008} is amended by striking “5 days” and inserting “10 days”.
      Sec. 3. Guidance. Within 30 days of the date of this order, the Director of the Office of Personnel
        Management shall explain the change to agencies.`,
    summary: {
      sentences: [
        'Raises paid moving leave from 5 days to 10 days for federal workers married to service members. § 1, 2',
        'The leave applies when the family is ordered to move. § 1',
      ],
      provisions: ['Agencies must get guidance on the change within 30 days. § 3'],
      impactScore: 2,
      impactRationale: 'Changes a leave rule for a narrow group of federal workers.',
      topics: ['defense', 'labor'],
      affectedGroups: ['military-families', 'federal-employees'],
    },
  },
  {
    eoNumber: 90008,
    ageInDays: 548,
    title: 'Helping Military Families Keep Federal Jobs After a Transfer',
    text: `
      Section 1. Continued Employment. When a service member is ordered to a new post, an agency that
        employs his or her spouse shall offer the spouse remote work or a similar job near that post, where
        one is available.
      Sec. 2. Leave. The agency shall grant the spouse 5 days of paid leave for the move.`,
    summary: {
      sentences: [
        'Helps military spouses keep their federal jobs when the family is sent to a new post. § 1',
        'Agencies must offer remote work or a similar job nearby, if available. § 1',
      ],
      provisions: ['The spouse gets 5 days of paid leave for the move. § 2'],
      impactScore: 2,
      impactRationale: 'Changes job rules for a narrow group of federal workers.',
      topics: ['defense', 'labor'],
      affectedGroups: ['military-families', 'federal-employees'],
    },
  },
];

import type { SampleOrder } from '../sample-order.js';

export const PUBLIC_SERVICE_ORDERS: SampleOrder[] = [
  {
    eoNumber: 90035,
    ageInDays: 12,
    title: 'Offering a Single Sign-In for Federal Benefit Websites',
    text: `
      Section 1. Purpose. A retired veteran may need four passwords to manage the benefits that he or she
        has earned. Each added account is another that can be forgotten or stolen.
      Sec. 2. Single Sign-In. (a) Within 1 year of the date of this order, each agency that pays retirement,
        health, education, or veterans benefits shall let the public use a single account to sign in to its
        websites.
      (b) A person shall be able to prove his or her identity for that account online or at a post office.
      (c) No person shall be required to use the account, and agencies shall keep their telephone and mail
        services.
      Sec. 3. Safeguards. (a) Within 45 days of the date of this order, the Administrator of General
        Services shall issue security and privacy standards for the account.
      (b) Account records shall not be sold or used for advertising.`,
    summary: {
      sentences: [
        'Lets people use a single account for federal retirement, health, education and veterans benefit websites. § 2(a)',
        'Agencies must offer it within 1 year. § 2(a)',
        'The account is optional, and phone and mail services will stay. § 2(c)',
      ],
      provisions: [
        'People can prove who they are online or at a post office. § 2(b)',
        'Security and privacy standards are due within 45 days. § 3(a)',
        'Account records may not be sold or used for ads. § 3(b)',
      ],
      impactScore: 5,
      impactRationale: 'Changes how people across the country reach benefits at several agencies.',
      topics: ['technology', 'government'],
      affectedGroups: ['seniors', 'veterans', 'students'],
    },
  },
  {
    eoNumber: 90033,
    ageInDays: 17,
    title: 'Paying Small Federal Contractors Within 15 Days',
    text: `
      Section 1. Policy. A small business that has finished its work for the Government should not have to
        borrow money while it waits to be paid.
      Sec. 2. Payment. (a) Agencies shall pay a small business contractor no later than 15 days after
        receiving a correct invoice.
      (b) An agency that finds an error in an invoice shall tell the contractor no later than 5 days after
        receiving it.
      (c) New contracts shall require large contractors to pay their small subcontractors on the same
        schedule.
      Sec. 3. Effective Date. This order shall take effect 60 days after the date of this order.`,
    summary: {
      sentences: [
        'Requires agencies to pay small contractors within 15 days of getting a correct bill. § 2(a)',
        'Under new contracts, large firms must pay their small subcontractors on the same schedule. § 2(c)',
      ],
      provisions: [
        'Agencies must point out a billing error within 5 days. § 2(b)',
        'The rules start 60 days after the date of the order. § 3',
      ],
      impactScore: 4,
      impactRationale: 'Changes payment rules for all small businesses that sell to the government.',
      topics: ['economy', 'government'],
      affectedGroups: ['federal-contractors', 'small-businesses', 'large-businesses'],
    },
  },
  {
    eoNumber: 90019,
    ageInDays: 251,
    title: 'Returning to a Common Writing Standard Across Agencies',
    text: `
      Section 1. Revocation. {90012} is hereby revoked.
      Sec. 2. Reinstatement. {90002} is hereby reinstated.
      Sec. 3. Transition. Agencies may use forms that are already printed until their supply runs out.`,
    summary: {
      sentences: [
        'Brings back an earlier order that requires plain language in federal forms. § 2',
        'It ends the order that left the design of forms to each agency. § 1',
      ],
      provisions: ['Agencies may use up the forms they have already printed. § 3'],
      impactScore: 4,
      impactRationale: 'Changes the rules for forms that a large share of the public fills in.',
      topics: ['government'],
      affectedGroups: ['consumers'],
    },
  },
  {
    eoNumber: 90012,
    ageInDays: 425,
    title: 'Leaving the Design of Forms to Each Agency',
    text: `
      Section 1. Agency Standards. (a) The head of each agency shall decide how its public forms are written
        and tested.
      (b) Each agency shall post its standard on its website.
      Sec. 2. Revocation. {90002} is hereby revoked.`,
    summary: {
      sentences: [
        'Lets each agency decide how to write and test its own forms. § 1(a)',
        'It ends an earlier order that required plain language in federal forms. § 2',
      ],
      provisions: ['Each agency must post its standard online. § 1(b)'],
      impactScore: 4,
      impactRationale: 'Changes the rules for forms that a large share of the public fills in.',
      topics: ['government'],
      affectedGroups: ['consumers'],
    },
  },
  {
    eoNumber: 90002,
    ageInDays: 703,
    title: 'Requiring Plain Language in Federal Forms',
    text: `
      Section 1. Standard. (a) Agencies shall write every form for the public in short sentences and
        everyday words.
      (b) Each form shall state at the top which documents a person needs to complete it.
      Sec. 2. Testing. Before issuing a new form, an agency shall test it with at least 20 members of the
        public.`,
    summary: {
      sentences: [
        'Requires agencies to write public forms in short sentences and everyday words. § 1(a)',
        'Each new form must be tested with at least 20 people. § 2',
      ],
      provisions: ['A form must say at the top which papers are needed to fill it in. § 1(b)'],
      impactScore: 4,
      impactRationale: 'Sets rules for forms that a large share of the public fills in.',
      topics: ['government'],
      affectedGroups: ['consumers'],
    },
  },
];

import { expect, test } from 'vitest';
import { findUnsupportedFigures } from './unsupported-figures.js';

test.each([
  ['within 30 days', 'within thirty days'],
  ['within thirty days', 'a 30-day period'],
  ['within 120 days', 'one hundred and twenty (120) calendar days'],
  ['after 30 days', 'after 30, 60, and 90 days'],
  ['in two weeks', 'within 14 days'],
  ['for two more years', 'for 24 months'],
  ['every two years', 'a biennial report'],
  ['for one year', 'for 1 year'],
  ['up to 15 members', 'not more than fifteen members'],
  ['$1.5 million', '$1,500,000'],
  ['$1,100,000', '1.1 million dollars'],
  ['50 cents', '$0.50'],
  ['millions of boats', '3 million vessels'],
  ['a 25% fee', 'twenty-five percent'],
  ['2.5 percent', '2.50 per centum'],
  ['10 percent', 'from 10 to 25%'],
  ['by Sept. 30, 2031', 'until September\u00a030, 2031'],
  ['by September 30th', 'the 30th day of September, 2031'],
  ['in September 2031', 'September 30, 2031'],
  ['Harbor Directive 21', 'Harbor Directive 21 of June 2029'],
  ['in 2031', 'September 30, 2031'],
  ['on March 1, 2030', 'Signed: 2030-03-01'],
  ['its 250th year', '250 years of harbors'],
  ['No one may use one of the docks.', 'Docks are closed.'],
  ['A third party goes first.', 'Others precede.'],
  ['K-12 schools', 'primary and secondary schools'],
])('"%s" is supported by "%s"', (statement, evidence) => {
  expect(findUnsupportedFigures(statement, [evidence])).toEqual([]);
});

test.each([
  ['60 days', 'within 90 days'],
  ['30 days', 'within 130 days'],
  ['30 months', 'within 30 days'],
  ['30 days', 'by September 30, 2031'],
  ['six months', 'within 180 days'],
  ['one year', 'one report in 2 years'],
  ['three', 'the Harbor, River and Canal Offices'],
  ['twenty', 'twenty-five members'],
  ['$1.5 billion', '$1,500,000'],
  ['$25', 'a fee of 25 percent'],
  ['10%', 'under section 10'],
  ['millions', 'many vessels'],
  ['June 5, 2031', 'June 15, 2031, and May 5, 2031'],
  ['June 5, 2032', 'June 5, 2031'],
  ['July 2031', 'June 5, 2031'],
  ['2032', 'June 5, 2031'],
])('"%s" is not supported by "%s"', (figure, evidence) => {
  expect(findUnsupportedFigures(`It says ${figure}.`, [evidence])).toEqual([figure]);
});

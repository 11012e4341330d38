/** Search queries for the orders in server/dev/sample-orders that show each state. */
export const SAMPLE = {
  breaking: '90041',
  trade: '90040',
  unrelated: '90039',
  pending: '90038',
  similar: '90031',
  failed: '90025',
  imageAnnex: '90023',
  longTitle: '90021',
  manyRelations: '90017',
  revoked: '90014',
  revokedInNotes: '90006',
  noPdf: '90005',
  reinstated: '90002',
  unnumbered: 'Halcyon',
};

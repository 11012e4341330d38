import { hash } from 'node:crypto';
import type { DataSource } from 'typeorm';
import { OrderTextEntity } from '../../src/order-text/order-text.entity.js';
import { OrderEntity } from '../../src/orders/order.entity.js';

type OrderFields = Partial<OrderEntity> & { paragraphTexts?: string[] };

/** Inserts an order without running the pipeline, with a text if `paragraphTexts` is given. */
export async function insertOrder(dataSource: DataSource, { paragraphTexts, ...fields }: OrderFields = {}) {
  const { eoNumber = 90001, documentNumber = `2030-${eoNumber}`, publicationDate = '2030-03-06' } = fields;
  const order = await dataSource.manager.save(OrderEntity, {
    documentNumber,
    eoNumber,
    title: 'Improving Harbor Signs',
    signingDate: '2030-03-01',
    publicationDate,
    publishedAt: new Date(`${publicationDate}T11:00:00Z`),
    officialHtmlUrl: `https://www.federalregister.gov/d/${documentNumber}`,
    textSource: { documentNumber, publicationDate, hasXml: true },
    fetchedAt: new Date(`${publicationDate}T11:05:00Z`),
    ...fields,
  });
  if (paragraphTexts) {
    await dataSource.manager.insert(OrderTextEntity, {
      documentNumber,
      sourceDocumentNumber: documentNumber,
      paragraphs: paragraphTexts.map((text, index) => ({ text, sectionLabel: String(index + 1) })),
      textHash: hash('sha256', paragraphTexts.join('\n')),
      hasImages: false,
    });
  }
  return order;
}

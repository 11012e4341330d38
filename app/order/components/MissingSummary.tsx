import type { Order } from '@/api/types';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { MISSING_SUMMARY_LABEL } from '@/utils/orderLabels';

export function MissingSummary({ order }: { order: Order }) {
  return (
    <Section title="In plain language">
      <Card>
        <Row>
          <Icon name="hourglass-outline" color="brand" />
          <AppText variant="button">{MISSING_SUMMARY_LABEL}</AppText>
        </Row>
        <AppText variant="bodySmall" color="mutedText">
          {order.summary.status === 'failed'
            ? 'We haven’t been able to make a reliable one yet.'
            : 'It will appear here once it has been written and checked.'}{' '}
          Meanwhile, you can read the order itself.
        </AppText>
        {order.abstract !== null && (
          <>
            <AppText variant="overline" color="mutedText">
              Official abstract
            </AppText>
            <AppText selectable variant="officialBody">
              {order.abstract}
            </AppText>
          </>
        )}
      </Card>
    </Section>
  );
}

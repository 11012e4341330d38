import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';

interface Props {
  label: string;
  isCurrentYear?: boolean;
}

export function YearLegend({ label, isCurrentYear }: Props) {
  return (
    <Row gap={4}>
      <Icon name="ellipse" size={10} color={isCurrentYear ? 'brand' : 'mutedMark'} />
      <AppText variant="metadata" color={isCurrentYear ? 'brand' : 'mutedText'}>
        {label}
      </AppText>
    </Row>
  );
}

import { Icon, type IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Touchable } from '@/components/Touchable';

interface Props {
  icon: IconName;
  title: string;
  description: string;
  onPress(): void;
}

export function NavigationRow({ icon, title, description, onPress }: Props) {
  return (
    <Touchable aria-label={`${title}. ${description}`} onPress={onPress}>
      <ListRow
        icon={icon}
        title={title}
        description={description}
        trailing={<Icon name="chevron-forward" />}
      />
    </Touchable>
  );
}

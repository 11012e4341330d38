import { Icon, type IconName } from './Icon';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

interface Props {
  role: 'checkbox' | 'radio';
  icon: IconName;
  title: string;
  isSelected: boolean;
  onPress(): void;
}

export function OptionRow({ role, icon, title, isSelected, onPress }: Props) {
  const indicator = isSelected ? (
    <Icon name="checkmark-circle" size={24} color="brand" />
  ) : (
    <Icon name="ellipse-outline" size={24} color="mutedMark" />
  );

  return (
    <Touchable role={role} aria-label={title} aria-checked={isSelected} onPress={onPress}>
      <ListRow icon={icon} title={title} trailing={indicator} />
    </Touchable>
  );
}

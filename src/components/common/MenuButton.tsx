import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDisclosure } from '../../shared/hooks/useDisclosure';
import { BottomSheet } from './BottomSheet';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { ListRow } from './ListRow';

interface MenuItem {
  icon: IconName;
  title: string;
  isDestructive?: boolean;
  onPress(): unknown;
}

interface MenuButtonProps {
  title: string;
  /** `false` entries are skipped, so that an item can be conditional. */
  items: (MenuItem | false)[];
}

/** A three-dot button that opens a sheet of secondary actions. */
export function MenuButton({ title, items }: MenuButtonProps) {
  const { t } = useTranslation();
  const menu = useDisclosure();
  const visibleItems = items.filter(item => item !== false);
  if (visibleItems.length === 0) {
    return null;
  }

  function selectItem(item: MenuItem) {
    menu.close();
    return item.onPress();
  }

  return (
    <>
      <IconButton
        icon="ellipsis-vertical"
        color="text"
        label={t('common.moreActions')}
        onPress={menu.open}
      />
      {menu.isOpen && (
        <BottomSheet title={title} onClose={menu.close}>
          <View>
            {visibleItems.map(item => (
              <ListRow
                key={item.title}
                {...item}
                onPress={() => selectItem(item)}
              />
            ))}
          </View>
        </BottomSheet>
      )}
    </>
  );
}

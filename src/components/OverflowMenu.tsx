import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

type MenuItem = {
  icon: IconName;
  label: string;
  onPress: () => void;
  isDestructive?: boolean;
};

type OverflowMenuProps = {
  /** Falsy entries are skipped, so that an item can be written as `condition && {...}`. */
  items: (MenuItem | false | null | undefined)[];
  variant?: ComponentProps<typeof IconButton>['variant'];
};

/** The "…" button, and the sheet of secondary actions that it opens. */
export function OverflowMenu({ items, variant }: OverflowMenuProps): ReactElement | null {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const visibleItems = items.filter((item) => !!item);
  if (visibleItems.length === 0) return null;
  return (
    <>
      <IconButton
        icon="dots-horizontal"
        variant={variant}
        accessibilityLabel={t('moreOptions')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('moreOptions')} onClose={() => setIsOpen(false)}>
          <View>
            {visibleItems.map((item) => (
              <ListRow
                key={item.label}
                icon={item.icon}
                label={item.label}
                color={item.isDestructive ? 'error' : 'text'}
                trailing={null}
                onPress={() => {
                  setIsOpen(false);
                  item.onPress();
                }}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

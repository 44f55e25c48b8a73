import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { FilterChips, Screen, TabHeader } from '@/components';

import { FindAccountButton } from './FindAccountButton';

type ModerationScreenProps<ListName> = {
  title: string;
  options: { value: ListName; label: string }[];
  listName: ListName;
  onListChange: (listName: ListName) => void;
  updatedAt?: number;
  children: ReactNode;
};

/** A moderator's tab: a row of filter chips above the selected list. */
export function ModerationScreen<ListName>({
  title,
  options,
  listName,
  onListChange,
  updatedAt,
  children,
}: ModerationScreenProps<ListName>): ReactElement {
  return (
    <Screen
      header={<TabHeader title={title} action={<FindAccountButton />} />}
      updatedAt={updatedAt}
    >
      <View className="px-4 pt-2.5">
        <FilterChips
          accessibilityLabel={title}
          options={options}
          value={listName}
          onChange={onListChange}
        />
      </View>
      {children}
    </Screen>
  );
}

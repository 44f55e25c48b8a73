import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { ColorName } from '@/theme';

import { Card } from './Card';
import { Divider } from './Divider';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useHasLargeText } from './useHasLargeText';

const ROW_CLASSES = 'min-h-[52px] flex-row items-center gap-3 py-2';

type RowContentProps = {
  icon?: IconName;
  label: string;
  description?: string;
  /** Truncates `description`. */
  descriptionLineCount?: number;
  color?: ColorName;
};

function RowContent({
  icon,
  label,
  description,
  descriptionLineCount,
  color = 'text',
}: RowContentProps): ReactElement {
  // With large text, a long word needs the icon's width.
  const hasLargeText = useHasLargeText();
  return (
    <>
      {icon && !hasLargeText && (
        <View className="h-8 w-8 items-center justify-center rounded-lg bg-surface-variant">
          <Icon name={icon} size={18} color={color} />
        </View>
      )}
      <View className="flex-1">
        <Text variant="bodyLarge" color={color}>
          {label}
        </Text>
        {description && (
          <Text variant="caption" color="textSecondary" numberOfLines={descriptionLineCount}>
            {description}
          </Text>
        )}
      </View>
    </>
  );
}

type ListRowProps = RowContentProps & {
  onPress: () => void;
  value?: string;
  /** Replaces the chevron; null shows nothing. */
  trailing?: ReactNode;
  /** When set, the row is a radio button. */
  isSelected?: boolean;
};

export function ListRow({
  onPress,
  value,
  trailing = <Icon name="chevron-right" color="textSecondary" />,
  isSelected,
  ...content
}: ListRowProps): ReactElement {
  const isChoice = isSelected !== undefined;
  const isValueBelow = useHasLargeText() && !content.description;
  return (
    <Pressable
      role={isChoice ? 'radio' : 'button'}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className={`${ROW_CLASSES} active:opacity-60`}
    >
      <RowContent {...content} description={isValueBelow ? value : content.description} />
      {value && !isValueBelow && (
        <Text color="textSecondary" className="max-w-[45%] text-right">
          {value}
        </Text>
      )}
      {isChoice ? (
        <Icon
          name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
          size={22}
          color={isSelected ? 'text' : 'textSecondary'}
        />
      ) : (
        trailing
      )}
    </Pressable>
  );
}

type SwitchRowProps = RowContentProps & { isOn: boolean; onChange: (isOn: boolean) => void };

/** The whole row is the switch, which gives it a full-size touch target and one accessible name. */
export function SwitchRow({ isOn, onChange, ...content }: SwitchRowProps): ReactElement {
  return (
    <Pressable
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      className={`${ROW_CLASSES} active:opacity-60`}
    >
      <RowContent {...content} />
      <View
        className={`w-11 rounded-full p-[3px] ${isOn ? 'items-end bg-primary' : 'items-start bg-neutral-accent/60'}`}
      >
        <View className="h-5 w-5 rounded-full bg-on-scrim" />
      </View>
    </Pressable>
  );
}

export function ListGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card className="px-3">
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

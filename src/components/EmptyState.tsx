import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { Illustration, type IllustrationName } from './Illustration';
import { Text } from './Text';
import { useHasLargeText } from './useHasLargeText';

type EmptyStateProps = {
  illustration: IllustrationName;
  title: string;
  message: string;
  action?: ButtonProps;
};

export function EmptyState({
  illustration,
  title,
  message,
  action,
}: EmptyStateProps): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <View className="grow justify-center py-2">
      <Card className={`gap-2 ${hasLargeText ? 'p-4' : 'px-5 py-7'}`}>
        <Illustration name={illustration} size={hasLargeText ? 80 : undefined} />
        <Text role="heading" variant="title" className="mt-1 text-center">
          {title}
        </Text>
        <Text color="textSecondary" className="text-center">
          {message}
        </Text>
        {action && <Button className="mt-2" {...action} />}
      </Card>
    </View>
  );
}

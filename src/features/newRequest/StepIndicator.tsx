import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { CompactText, getSelectionClasses, Icon, Text } from '@/components';

import { STEPS } from './steps';

type StepIndicatorProps = { stepIndex: number; onSelect: (stepIndex: number) => void };

export function StepIndicator({ stepIndex, onSelect }: StepIndicatorProps): ReactElement {
  const { t } = useTranslation('newRequest');
  return (
    <CompactText>
      <View role="tablist" className="flex-row">
        {STEPS.map((step, index) => {
          const isReached = index <= stepIndex;
          const isCurrent = index === stepIndex;
          return (
            <Pressable
              key={step}
              role="tab"
              aria-selected={isCurrent}
              aria-label={t('stepPosition', { position: index + 1, name: t(`${step}.name`) })}
              onPress={() => onSelect(index)}
              className="flex-1 items-center gap-1 active:opacity-60"
            >
              {index > 0 && (
                <View
                  className={`absolute -left-3 top-[15px] h-0.5 w-6 rounded-full ${isReached ? 'bg-neutral-accent' : 'bg-outline'}`}
                />
              )}
              <View
                className={`h-8 w-8 items-center justify-center rounded-full border ${getSelectionClasses(isCurrent)}`}
              >
                {index < stepIndex ? (
                  <Icon name="check" size={18} color="success" />
                ) : (
                  <Text variant="label" color={isCurrent ? 'text' : 'textSecondary'}>
                    {index + 1}
                  </Text>
                )}
              </View>
              <Text
                variant={isCurrent ? 'captionBold' : 'caption'}
                color={isCurrent ? 'text' : 'textSecondary'}
                className="text-center"
              >
                {t(`${step}.name`)}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </CompactText>
  );
}

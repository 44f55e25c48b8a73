import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { api, useWrite, type DecidingFactor } from '@/api';
import { Card, Chip, Icon, Text } from '@/components';

const FACTORS: DecidingFactor[] = ['price', 'time', 'reviews', 'portfolio', 'place'];

/** Asks the client what decided a booking. Renders nothing where no other offer competed. */
export function FactorQuestionCard({
  appointmentId,
}: {
  appointmentId: string;
}): ReactElement | null {
  const { t } = useTranslation('results');
  const question = api.useGetDecidingFactorQuery({ appointmentId }).currentData;
  const [saveFactor] = api.useSaveDecidingFactorMutation();
  const [sentFactor, setSentFactor] = useState<DecidingFactor>();
  const answering = useWrite({
    id: `decidingFactor:${appointmentId}`,
    label: t('question.title'),
    send: (factor: DecidingFactor) => {
      setSentFactor(factor);
      return saveFactor({ appointmentId, factorInput: { factor } }).unwrap();
    },
  });
  if (!question?.isApplicable) return null;

  if (question.factor !== null || answering.hasSucceeded) {
    return (
      <Card className="flex-row items-center gap-3 p-4">
        <Icon name="check" color="success" />
        <Text className="flex-1">{t('question.thanks')}</Text>
      </Card>
    );
  }
  return (
    <Card className="gap-2 p-4">
      <View className="gap-0.5">
        <Text role="heading" variant="subheading">
          {t('question.title')}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('question.hint')}
        </Text>
      </View>
      <View
        role="radiogroup"
        aria-label={t('question.title')}
        className="flex-row flex-wrap gap-x-2"
      >
        {FACTORS.map((factor) => (
          <Chip
            key={factor}
            label={t(`question.options.${factor}`)}
            isSelected={answering.isRunning && factor === sentFactor}
            onPress={() => answering.run(factor)}
          />
        ))}
      </View>
    </Card>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { CompactText, Icon, Text } from '@/components';
import { applyOpacity, useColors } from '@/theme';

import { useOpenRequestForm } from './formNavigation';

const BOTTOM_MARGIN = 24;

/** Floats over the bottom corner of the home screen. */
export function PostRequestButton(): ReactElement {
  const { t } = useTranslation('requests');
  const openRequestForm = useOpenRequestForm();
  const colors = useColors();
  return (
    <Pressable
      role="button"
      aria-label={t('post')}
      onPress={() => openRequestForm()}
      className="absolute right-4 min-h-[50px] max-w-[90%] flex-row items-center gap-2 rounded-full bg-primary px-5 py-2 active:opacity-80"
      style={{
        bottom: BOTTOM_MARGIN,
        boxShadow: `0 3px 10px ${applyOpacity(colors.scrim, 0.2)}`,
      }}
    >
      <Icon name="plus" color="onPrimary" />
      <CompactText>
        <Text variant="button" color="onPrimary" className="shrink">
          {t('post')}
        </Text>
      </CompactText>
    </Pressable>
  );
}

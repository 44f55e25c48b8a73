import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOnlineGuard, type ReceivedOffer } from '@/api';
import { Button, type ButtonProps } from '@/components';

type AcceptButtonProps = Pick<ButtonProps, 'size' | 'variant' | 'className'> & {
  offer: ReceivedOffer;
  onAccept: (offer: ReceivedOffer) => void;
};

export function AcceptButton({
  offer,
  onAccept,
  size = 'small',
  variant,
  className,
}: AcceptButtonProps): ReactElement {
  const { t } = useTranslation('requests');
  const guardOnline = useOnlineGuard();
  return (
    <Button
      size={size}
      variant={variant}
      className={className}
      label={t(size === 'small' ? 'accept.short' : 'accept.long')}
      accessibilityLabel={t('accept.named', { name: offer.professional.displayName })}
      onPress={() => guardOnline(t('offline.accept'), () => onAccept(offer))}
    />
  );
}

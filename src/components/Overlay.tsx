import { useEffect, useId, type ReactElement, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { useAppDispatch, useAppSelector } from '@/store';
import { overlayClosed, overlayOpened } from '@/store/overlays';

type LayerProps = { overlayId?: string; onEscape?: () => void; children: ReactNode };

/**
 * Hides `children` from screen readers while an overlay covers them, because a native `View`
 * ignores `aria-modal`. The layer without an `overlayId` holds the routes, below every overlay.
 */
export function Layer({ overlayId, onEscape, children }: LayerProps): ReactElement {
  const isCovered = useAppSelector((state) => state.overlays.at(-1) !== overlayId);
  return (
    <View
      // A flattened view would reparent its native children whenever `isCovered` changes.
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      onAccessibilityEscape={onEscape}
      className="flex-1"
    >
      {children}
    </View>
  );
}

type OverlayProps = {
  /** Runs on VoiceOver's escape gesture. */
  onEscape?: () => void;
  children: ReactNode;
};

/** Draws `children` over the whole app, outside the navigator. */
export function Overlay({ onEscape, children }: OverlayProps): ReactElement {
  const dispatch = useAppDispatch();
  const id = useId();

  useEffect(() => {
    // A field below keeps its focus, and its keyboard would cover the overlay.
    Keyboard.dismiss();
    dispatch(overlayOpened(id));
    return () => void dispatch(overlayClosed(id));
  }, [dispatch, id]);

  return (
    <Portal>
      <Layer overlayId={id} onEscape={onEscape}>
        {children}
      </Layer>
    </Portal>
  );
}
